import type {ReactElement} from 'react';
import Svg, {Circle, Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme';

/** The same illustration for every address: the app uses no map provider. */
export function MapTile(): ReactElement {
  const {colors, illustration} = useTheme();
  return (
    <Svg width="100%" height={132} viewBox="0 0 362 132" preserveAspectRatio="xMidYMid slice">
      <Rect width={362} height={132} fill={illustration.land} />
      <Rect x={252} y={-12} width={122} height={56} rx={10} fill={illustration.park} />
      <Path d="M0 108c28-4 52 8 74 24H0z" fill={illustration.water} />
      <Path
        d="M-4 38l370 24M-4 91l370 16M93-4L77 136M237-4l-16 140M310 58l-10 78"
        fill="none"
        stroke={illustration.road}
        strokeWidth={9}
      />
      <Circle
        cx={181}
        cy={74}
        r={42}
        fill={colors.primary}
        fillOpacity={0.14}
        stroke={colors.primary}
        strokeOpacity={0.5}
      />
      <Path d="M181 78c-9-11-15-19-15-28a15 15 0 0 1 30 0c0 9-6 17-15 28z" fill={colors.primary} />
      <Circle cx={181} cy={50} r={5.5} fill={colors.onPrimary} />
    </Svg>
  );
}

import type {ReactElement} from 'react';
import Svg, {Circle, Path} from 'react-native-svg';
import {useTheme} from '../theme';

export const HILLS_ASPECT_RATIO = 390 / 170;

export function Hills(): ReactElement {
  const {illustration} = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 390 170" preserveAspectRatio="xMidYMax slice">
      <Path
        fill={illustration.house}
        d="M46 6l20 18h-5v24H50V32h-8v16H31V24h-5zM92 26l14 13h-4v20h-7V45h-6v14h-7V39h-4zM344 22l17 15h-4v20h-9V43h-8v14h-9V37h-4z"
      />
      <Circle cx={310} cy={50} r={9} fill={illustration.house} />
      <Path fill={illustration.farHill} d="M0 38c80 0 130 40 210 38s110-26 180-28v122H0z" />
      <Path fill={illustration.nearHill} d="M0 110c90-30 170 0 250-4s100-14 140-12v76H0z" />
    </Svg>
  );
}

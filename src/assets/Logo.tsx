import type {ReactElement} from 'react';
import Svg, {Path, Rect} from 'react-native-svg';
import {useTheme} from '../theme';

export function Logo(): ReactElement {
  const {colors} = useTheme();
  return (
    <Svg width={72} height={72} viewBox="0 0 72 72">
      <Rect width={72} height={72} rx={18} fill={colors.primary} />
      <Path
        d="M36 13l23 21h-6v22H19V34h-6z"
        fill={colors.onPrimary}
        stroke={colors.onPrimary}
        strokeWidth={3}
        strokeLinejoin="round"
      />
      <Path
        d="M28 41l6 6 11-13"
        fill="none"
        stroke={colors.primary}
        strokeWidth={4.5}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
  );
}

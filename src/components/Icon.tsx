import {
  MaterialIcons,
  type MaterialIconsIconName,
} from '@react-native-vector-icons/material-icons/static';
import type {ReactElement} from 'react';
import {useTheme, type Tone} from '../theme';

export type IconName = MaterialIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  tone?: Tone;
  /** Overrides `tone`. */
  color?: string;
}

/** Icons are decorative: adjacent text or the parent's label carries the meaning. */
export function Icon({name, size = 22, tone = 'neutral', color}: IconProps): ReactElement {
  const {tones} = useTheme();
  return <MaterialIcons aria-hidden name={name} size={size} color={color ?? tones[tone].text} />;
}

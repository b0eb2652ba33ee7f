import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {radius, useTheme, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface AvatarProps {
  /** Shown as initials. Without a name, `icon` is shown. */
  name?: string | null;
  icon?: IconName;
  tone?: Tone;
}

function getInitials(name: string): string {
  // Destructuring a string yields whole code points, where an index would split a surrogate pair.
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([firstLetter = '']) => firstLetter);
  const [firstInitial = '', ...otherInitials] = letters;
  return (firstInitial + (otherInitials.at(-1) ?? '')).toUpperCase();
}

export function Avatar({name, icon = 'person', tone = 'info'}: AvatarProps): ReactElement {
  const {tones} = useTheme();
  return (
    <View aria-hidden style={[styles.avatar, {backgroundColor: tones[tone].tint}]}>
      {name ? (
        <AppText variant="strong" tone={tone} allowFontScaling={false} style={styles.initials}>
          {getInitials(name)}
        </AppText>
      ) : (
        <Icon name={icon} tone={tone} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  initials: {fontWeight: '700'},
});

import type {ReactElement, ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useAnnouncement} from '../hooks/useAnnouncement';
import {radius, spacing, useTheme, type Tone} from '../theme';
import {AppText} from './AppText';
import {Icon, type IconName} from './Icon';

interface NoticeProps {
  tone: Tone;
  icon: IconName;
  title: string;
  /** One paragraph, or one string per line. */
  body?: string | string[];
  /** Buttons, usually `secondary`, stacked below the text. */
  actions?: ReactNode;
  /** Whether a screen reader speaks the title on appearance. The default is true for errors. */
  isAnnounced?: boolean;
}

export function Notice({
  tone,
  icon,
  title,
  body = [],
  actions,
  isAnnounced = tone === 'error',
}: NoticeProps): ReactElement {
  const {tones} = useTheme();
  useAnnouncement(isAnnounced ? title : undefined);
  return (
    <View style={[styles.notice, {backgroundColor: tones[tone].tint}]}>
      <View accessible role={isAnnounced ? 'alert' : undefined} style={styles.message}>
        <Icon name={icon} tone={tone} />
        <View style={styles.text}>
          <AppText variant="strong" tone={tone}>
            {title}
          </AppText>
          {[body].flat().map((line, index) => (
            <AppText key={index} variant="caption" tone="neutral">
              {line}
            </AppText>
          ))}
        </View>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {padding: spacing.gap, gap: spacing.sm, borderRadius: radius.control},
  message: {flexDirection: 'row', gap: spacing.gap},
  text: {flex: 1, gap: spacing.xs},
});

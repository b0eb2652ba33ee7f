import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignoffCard, SignoffStatus} from '../../../domain/signoffCard';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing, type Tone} from '../../theme';

const STATE_STYLES: Record<SignoffStatus['state'], {icon: IconName; tone: Tone}> = {
  signed: {icon: 'check-circle', tone: 'success'},
  pending: {icon: 'cloud-upload', tone: 'warning'},
  rejected: {icon: 'block', tone: 'error'},
  unsigned: {icon: 'cancel', tone: 'error'},
};

export function PastDays({pastDays}: Pick<SignoffCard, 'pastDays'>): ReactElement {
  const {t} = useTranslation();
  const {formatWeekday, formatLongDay} = useFormatters();
  return (
    <View style={styles.days}>
      {pastDays.map(({day, status}) => {
        const {icon, tone} = STATE_STYLES[status.state];
        const label = t(`signoff.pastDay.${status.state}`);
        return (
          <View
            key={day}
            accessible
            role="img"
            aria-label={`${formatLongDay(day)}, ${label}`}
            style={styles.day}
          >
            <AppText variant="caption" tone="neutral">
              {formatWeekday(day)}
            </AppText>
            <Icon name={icon} tone={tone} />
            <AppText variant="label" tone={tone}>
              {label}
            </AppText>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  days: {flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.xs, rowGap: spacing.gap},
  day: {flexGrow: 1, alignItems: 'center', gap: 2},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {SignoffCard, SignoffStatus} from '../../../domain/signoffCard';
import {AppText} from '../../components/AppText';
import {Icon, type IconName} from '../../components/Icon';
import {useFormatters} from '../../hooks/useFormatters';
import {useLargeText} from '../../hooks/useLargeText';
import {spacing, type Tone} from '../../theme';

const DAYS_PER_GROUP = 3;

const STATE_STYLES: Record<SignoffStatus['state'], {icon: IconName; tone: Tone}> = {
  signed: {icon: 'check-circle', tone: 'success'},
  pending: {icon: 'cloud-upload', tone: 'warning'},
  rejected: {icon: 'block', tone: 'error'},
  unsigned: {icon: 'cancel', tone: 'error'},
};

function PastDay({day, status}: SignoffCard['pastDays'][number]): ReactElement {
  const {t} = useTranslation();
  const {formatWeekday, formatLongDay} = useFormatters();
  const {icon, tone} = STATE_STYLES[status.state];
  const isLargeText = useLargeText();
  const label = t(`signoff.pastDay.${status.state}`);
  return (
    <View
      accessible
      role="img"
      aria-label={`${formatLongDay(day)}, ${label}`}
      style={isLargeText ? styles.wideDay : styles.day}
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
}

/** Wraps in two groups, so that a narrow card gets two even rows. */
export function PastDays({pastDays}: Pick<SignoffCard, 'pastDays'>): ReactElement {
  const groups = [pastDays.slice(0, DAYS_PER_GROUP), pastDays.slice(DAYS_PER_GROUP)];
  return (
    <View style={styles.row}>
      {groups.map((group, index) => (
        <View key={index} style={[styles.row, {flexGrow: group.length}]}>
          {group.map(pastDay => (
            <PastDay key={pastDay.day} {...pastDay} />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    columnGap: spacing.xs,
    rowGap: spacing.gap,
  },
  wideDay: {
    width: '100%',
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
  },
  day: {flexGrow: 1, alignItems: 'center', gap: 2},
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {PRIOR_WEEK_COUNT, type PayrollWeek} from '../../../domain/payroll';
import {AppText} from '../../components/AppText';
import {Card} from '../../components/Card';
import {contentStyles} from '../../components/contentStyles';
import {IconButton} from '../../components/IconButton';
import {StatusBadge} from '../../components/StatusBadge';
import {STATUS_STYLES} from '../../components/visit/visitStatus';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

const TOTAL_PARTS = [
  {field: 'verifiedMinutes', status: 'verified', messageKey: 'hours.verified'},
  {field: 'pendingMinutes', status: 'pending', messageKey: 'hours.pending'},
  {field: 'reviewMinutes', status: 'exception', messageKey: 'hours.inReview'},
] as const;

interface WeekSummaryCardProps {
  week: PayrollWeek;
  weeksBack: number;
  onChangeWeeksBack: (weeksBack: number) => void;
}

export function WeekSummaryCard({
  week,
  weeksBack,
  onChangeWeeksBack,
}: WeekSummaryCardProps): ReactElement {
  const {t} = useTranslation();
  const {formatDayRange, formatDuration} = useFormatters();
  const lastDay = week.perDay.at(-1)?.date ?? week.weekStart;
  return (
    <Card>
      <View style={styles.stepper}>
        <IconButton
          isFilled
          icon="chevron-left"
          label={t('hours.previousWeek')}
          isDisabled={weeksBack === PRIOR_WEEK_COUNT}
          onPress={() => onChangeWeeksBack(weeksBack + 1)}
        />
        <View accessible aria-live="polite" style={contentStyles.fill}>
          <AppText variant="heading" isCentered>
            {formatDayRange(week.weekStart, lastDay)}
          </AppText>
          <AppText variant="caption" tone="neutral" isCentered>
            {weeksBack === 0 ? t('hours.currentWeek') : t('hours.weeksAgo', {count: weeksBack})}
          </AppText>
        </View>
        <IconButton
          isFilled
          icon="chevron-right"
          label={t('hours.nextWeek')}
          isDisabled={weeksBack === 0}
          onPress={() => onChangeWeeksBack(weeksBack - 1)}
        />
      </View>
      <AppText testID="week-total" variant="display" isCentered>
        {formatDuration(week.totalMinutes)}
      </AppText>
      <View style={styles.parts}>
        {week.totalMinutes === 0 && (
          <AppText variant="caption" tone="neutral" isCentered>
            {t('hours.empty')}
          </AppText>
        )}
        {TOTAL_PARTS.filter(({field}) => week[field] > 0).map(({field, status, messageKey}) => (
          <StatusBadge
            key={field}
            {...STATUS_STYLES[status]}
            label={t(messageKey, {duration: formatDuration(week[field])})}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stepper: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  parts: {flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: spacing.sm},
});

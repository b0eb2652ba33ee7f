import {Fragment, type ReactElement} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import type {Day} from '../../../domain/calendar';
import type {PayrollWeek} from '../../../domain/payroll';
import {AppText} from '../../components/AppText';
import {Card, Divider} from '../../components/Card';
import {contentStyles} from '../../components/contentStyles';
import {ProgressBar} from '../../components/ProgressBar';
import {useFormatters} from '../../hooks/useFormatters';
import {spacing} from '../../theme';

/** A full bar is eight hours, or the week's longest day if that is longer. */
const MIN_FULL_BAR_MINUTES = 480;
/** Above this font scale, the bar moves below the text. */
const MAX_INLINE_BAR_FONT_SCALE = 1.1;

export function DailyHoursCard({week, today}: {week: PayrollWeek; today: Day}): ReactElement {
  const {formatDuration, formatLongDay, formatWeekdayAndDate} = useFormatters();
  const isBarInline = useWindowDimensions().fontScale <= MAX_INLINE_BAR_FONT_SCALE;
  const fullBarMinutes = Math.max(MIN_FULL_BAR_MINUTES, ...week.perDay.map(day => day.minutes));
  return (
    <Card>
      {week.perDay.map(({date, minutes}, index) => {
        const bar = <ProgressBar fraction={minutes / fullBarMinutes} />;
        return (
          <Fragment key={date}>
            {index > 0 && <Divider />}
            <View
              accessible
              role="group"
              aria-label={`${formatLongDay(date)}, ${formatDuration(minutes)}`}
              style={styles.day}
            >
              <View style={contentStyles.splitRow}>
                <AppText
                  variant="strong"
                  tone={date === today ? 'success' : undefined}
                  style={styles.date}
                >
                  {formatWeekdayAndDate(date)}
                </AppText>
                {isBarInline && <View style={contentStyles.fill}>{bar}</View>}
                <AppText
                  variant={minutes > 0 ? 'strong' : 'body'}
                  tone={minutes > 0 ? undefined : 'neutral'}
                  style={styles.duration}
                >
                  {formatDuration(minutes)}
                </AppText>
              </View>
              {!isBarInline && bar}
            </View>
          </Fragment>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  day: {gap: spacing.sm, paddingVertical: 2},
  date: {minWidth: 62},
  duration: {minWidth: 88, textAlign: 'right'},
});

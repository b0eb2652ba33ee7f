import type {PropsWithChildren, ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Visit} from '../../../domain/records';
import {useLargeText} from '../../hooks/useLargeText';
import {getClientName} from '../../i18n/visitText';
import {spacing} from '../../theme';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {contentStyles} from '../contentStyles';
import {Icon} from '../Icon';
import type {Status} from '../StatusBadge';
import {Touchable} from '../Touchable';
import {CornerBadgeRow} from './CornerBadgeRow';

interface VisitSummaryCardProps {
  visit: Visit | null;
  status: Status;
  overline: string;
  summary?: string;
  detail?: string;
  /** Makes the client's name a link. */
  onPress?: () => void;
}

/** The large card of one visit, as pinned on Schedule and at the top of a History detail. */
export function VisitSummaryCard({
  visit,
  status,
  overline,
  summary,
  detail,
  onPress,
  children,
}: PropsWithChildren<VisitSummaryCardProps>): ReactElement {
  const {t} = useTranslation();
  const isLargeText = useLargeText();
  const clientName = getClientName(t, visit);
  const identity = (
    <>
      {!isLargeText && <Avatar name={visit?.clientName} tone={status.tone} />}
      <View style={contentStyles.fill}>
        <AppText variant="title">{clientName}</AppText>
        <View style={styles.summary}>
          <View style={contentStyles.fill}>
            {summary !== undefined && <AppText variant="strong">{summary}</AppText>}
            {detail !== undefined && <AppText tone="neutral">{detail}</AppText>}
          </View>
          {onPress && <Icon name="chevron-right" />}
        </View>
      </View>
    </>
  );
  return (
    <Card>
      <View style={styles.header}>
        <CornerBadgeRow status={status}>
          <AppText variant="overline" tone="neutral" style={styles.overline}>
            {overline}
          </AppText>
        </CornerBadgeRow>
      </View>
      {onPress ? (
        <Touchable
          aria-label={[clientName, summary, detail, status.label].join(', ')}
          onPress={onPress}
          style={contentStyles.row}
        >
          {identity}
        </Touchable>
      ) : (
        <View style={contentStyles.row}>{identity}</View>
      )}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {marginTop: -spacing.lg, marginRight: -spacing.lg},
  overline: {paddingTop: spacing.xs},
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: -spacing.sm,
  },
});

import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import type {Visit} from '../../../domain/records';
import {useLargeText} from '../../hooks/useLargeText';
import {getClientName} from '../../i18n/visitText';
import {spacing, useTheme} from '../../theme';
import {AppText} from '../AppText';
import {Avatar} from '../Avatar';
import {Card} from '../Card';
import {contentStyles} from '../contentStyles';
import {Icon} from '../Icon';
import type {Status} from '../StatusBadge';
import {Touchable} from '../Touchable';
import {CornerBadgeRow} from './CornerBadgeRow';

interface VisitRowProps {
  visit: Visit | null;
  status: Status;
  summary: string;
  detail: string;
  onPress: () => void;
}

export function VisitRow({visit, status, summary, detail, onPress}: VisitRowProps): ReactElement {
  const {t} = useTranslation();
  const {tones} = useTheme();
  const isLargeText = useLargeText();
  const clientName = getClientName(t, visit);
  return (
    <Touchable
      aria-label={[clientName, summary, detail, status.label].join(', ')}
      onPress={onPress}
      style={styles.row}
    >
      <Card style={styles.card}>
        <View style={[styles.stripe, {backgroundColor: tones[status.tone].text}]} />
        {!isLargeText && <Avatar name={visit?.clientName} tone={status.tone} />}
        <View style={styles.text}>
          <CornerBadgeRow status={status}>
            <AppText variant="heading">{clientName}</AppText>
          </CornerBadgeRow>
          <View style={styles.details}>
            <View style={contentStyles.fill}>
              <AppText variant="strong">{summary}</AppText>
              <AppText variant="caption" tone="neutral">
                {detail}
              </AppText>
            </View>
            <Icon name="chevron-right" />
          </View>
        </View>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {marginBottom: spacing.gap},
  card: {flexDirection: 'row', alignItems: 'center', padding: 0},
  stripe: {width: 4, alignSelf: 'stretch'},
  text: {flex: 1},
  details: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingTop: 2,
    paddingRight: spacing.sm,
    paddingBottom: spacing.gap,
  },
});

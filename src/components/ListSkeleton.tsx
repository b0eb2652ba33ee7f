import {createContext, useContext, type ReactElement} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useReducedMotion} from '../hooks/useReducedMotion';
import type {AppServices} from '../services/appServices';
import {radius, spacing, useTheme} from '../theme';
import {Card} from './Card';

const SHIMMER_DURATION_MS = 1200;
const ROW_KEYS = ['first', 'second', 'third'];

export const SkeletonContext = createContext<AppServices['Skeleton'] | null>(null);

export function ListSkeleton(): ReactElement {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const Skeleton = useContext(SkeletonContext);
  const speed = useReducedMotion() ? 0 : SHIMMER_DURATION_MS;
  if (Skeleton === null) {
    throw new Error('ListSkeleton requires a SkeletonContext ancestor');
  }
  return (
    <View accessible role="progressbar" aria-label={t('common.loading')} style={styles.list}>
      {ROW_KEYS.map(key => (
        <Card key={key}>
          <Skeleton backgroundColor={colors.divider} highlightColor={colors.inset} speed={speed}>
            <View style={styles.row}>
              <View style={styles.avatar} />
              <View style={styles.lines}>
                <View style={styles.longLine} />
                <View style={styles.shortLine} />
              </View>
            </View>
          </Skeleton>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: {gap: spacing.gap},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.gap, paddingVertical: spacing.xs},
  avatar: {width: 44, height: 44, borderRadius: 22},
  lines: {gap: spacing.sm},
  longLine: {width: 180, height: 16, borderRadius: radius.control},
  shortLine: {width: 120, height: 12, borderRadius: radius.control},
});

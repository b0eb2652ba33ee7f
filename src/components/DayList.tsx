import {useScrollToTop} from '@react-navigation/native';
import {useRef, type ReactElement} from 'react';
import {SectionList, StyleSheet, type SectionListRenderItem} from 'react-native';
import type {Day, DaySection} from '../../domain/calendar';
import {useFormatters} from '../hooks/useFormatters';
import {spacing} from '../theme';
import {AppText} from './AppText';
import {useTabScrollProps} from './useTabScrollProps';

/** Each day's heading and its empty footer count as list items too. */
const INITIAL_ITEM_COUNT = 16;

interface DayListProps<Item> {
  sections: DaySection<Item>[];
  today: Day;
  renderItem: SectionListRenderItem<Item>;
  header: ReactElement;
  /** The loading, failed or empty state, which fills the space below the rows. */
  footer: ReactElement | null;
  isRefreshing: boolean;
  onRefresh: () => void;
}

/** A tab's virtualised list, grouped by day. SectionList identifies an item by its `key` or `id`. */
export function DayList<Item extends {key: string} | {id: string}>({
  sections,
  today,
  renderItem,
  header,
  footer,
  isRefreshing,
  onRefresh,
}: DayListProps<Item>): ReactElement {
  const {formatRelativeDay} = useFormatters();
  const scrollProps = useTabScrollProps(isRefreshing, onRefresh);
  const listRef = useRef<SectionList<Item, DaySection<Item>>>(null);
  useScrollToTop(listRef);
  return (
    <SectionList<Item, DaySection<Item>>
      {...scrollProps}
      ref={listRef}
      sections={sections.map(section => ({...section, key: section.day}))}
      renderItem={renderItem}
      renderSectionHeader={({section}) => (
        <AppText role="heading" variant="overline" tone="neutral" style={styles.heading}>
          {formatRelativeDay(section.day, today)}
        </AppText>
      )}
      stickySectionHeadersEnabled={false}
      initialNumToRender={INITIAL_ITEM_COUNT}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
    />
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: spacing.xs, paddingBottom: spacing.sm, paddingHorizontal: spacing.xs},
  footer: {flexGrow: 1},
});

import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactElement } from 'react';
import { RefreshControl, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { GroupedRow } from './card';
import { FLOATING_BUTTON_CLEARANCE } from './floating-button';
import { ListCell } from './list-cell';
import { SectionTitle } from './section';
import { SPACING, useAppTheme } from './theme';

/** How far beyond the screen rows are mounted, in points. */
const DRAW_DISTANCE = 200;

export type CardListProps<Item> = {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
  /** Consecutive items with the same title form a section. */
  getSectionTitle?: (item: Item) => string;
  /** `rows` joins each section into one surface; `cards` spaces items that draw their own `Card`. */
  appearance?: 'rows' | 'cards';
  header?: ReactElement;
  footer?: ReactElement;
  emptyState?: ReactElement;
  /** Keeps the scroll position when the items become fewer or shorter. */
  minContentHeight?: number;
  refreshing?: boolean;
  onRefresh?: () => void;
  onScroll?: ScrollViewProps['onScroll'];
};

/** The virtualised list of a screen, with the screen's margins and room for a floating button. */
export function CardList<Item>(props: CardListProps<Item>): ReactElement {
  const { items, getKey, renderItem, getSectionTitle, appearance = 'rows', refreshing = false, onRefresh } = props;
  const { colors } = useAppTheme();
  // FlashList mounts its rows synchronously. Leaving them out of the first frame lets the screen's transition start.
  const isPastFirstFrame = useDeferredValue(true, false);

  function isSameSection(item: Item, otherItem: Item | undefined): boolean {
    return otherItem !== undefined && getSectionTitle?.(item) === getSectionTitle?.(otherItem);
  }

  function renderCell({ item, index }: { item: Item; index: number }): ReactElement {
    const isFirst = !isSameSection(item, items[index - 1]);
    return (
      <View>
        {isFirst && getSectionTitle && (
          <View style={[styles.sectionTitle, index > 0 && styles.laterSectionTitle]}>
            <SectionTitle title={getSectionTitle(item)} />
          </View>
        )}
        {appearance === 'rows' ? (
          <GroupedRow isFirst={isFirst} isLast={!isSameSection(item, items[index + 1])}>
            {renderItem(item)}
          </GroupedRow>
        ) : (
          <View style={!isFirst && styles.laterCard}>{renderItem(item)}</View>
        )}
      </View>
    );
  }

  return (
    <FlashList
      data={isPastFirstFrame ? items : []}
      drawDistance={DRAW_DISTANCE}
      keyExtractor={getKey}
      renderItem={renderCell}
      CellRendererComponent={ListCell}
      ListHeaderComponent={props.header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={props.footer}
      ListEmptyComponent={items.length === 0 ? props.emptyState : null}
      contentContainerStyle={[styles.content, { minHeight: props.minContentHeight }]}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      onScroll={props.onScroll}
      // The default keeps the scroll position, which hides a row added at the top.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshControl={
        onRefresh && (
          <RefreshControl
            refreshing={refreshing}
            onRefresh={onRefresh}
            tintColor={colors.primary}
            colors={[colors.primary]}
          />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg, paddingBottom: FLOATING_BUTTON_CLEARANCE },
  header: { paddingBottom: SPACING.md },
  sectionTitle: { paddingTop: SPACING.xs, paddingBottom: SPACING.sm },
  laterSectionTitle: { paddingTop: SPACING.lg },
  laterCard: { paddingTop: SPACING.sm },
});

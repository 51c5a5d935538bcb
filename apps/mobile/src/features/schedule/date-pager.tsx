import { addDays, countDaysBetween, type LocalDate } from '@tutor/domain';
import { useCallback, useDeferredValue, useEffect, useRef, useState, type ReactElement } from 'react';
import {
  FlatList,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
  type ViewToken,
} from 'react-native';

/** The list has this many pages on each side of its anchor date. Scroll offsets lose precision in a much longer one. */
const PAGE_RADIUS = 200;
const PAGE_OFFSETS = Array.from({ length: 2 * PAGE_RADIUS + 1 }, (_, index) => index - PAGE_RADIUS);
const VIEWABILITY_CONFIG = { itemVisiblePercentThreshold: 60 };

type DatePagerProps = {
  /** The first date of the visible page. */
  date: LocalDate;
  daysPerPage: number;
  onDateChange: (date: LocalDate) => void;
  renderPage: (date: LocalDate) => ReactElement;
  /** Must give the pager a height. */
  style: StyleProp<ViewStyle>;
  marginLeft?: number;
};

type PageSize = { width: number; height?: number };

/** Pages through dates by swiping. Only the visible page and its two neighbours are mounted. */
export function DatePager({ style, marginLeft = 0, onDateChange, ...props }: DatePagerProps): ReactElement {
  const { date, daysPerPage } = props;
  // The window's width is an estimate that lets the first frame have content.
  const [pageSize, setPageSize] = useState<PageSize>({ width: useWindowDimensions().width - marginLeft });
  const [anchor, setAnchor] = useState({ date, jumpCount: 0 });
  const [scrolledDate, setScrolledDate] = useState(date);
  const isAtListEnd = Math.abs(countDaysBetween(anchor.date, date)) / daysPerPage >= PAGE_RADIUS;

  // A date that does not come from a swipe starts a new list, because scrolling to it can race the initial scroll.
  if (date !== scrolledDate || isAtListEnd) {
    setAnchor({ date, jumpCount: anchor.jumpCount + 1 });
    setScrolledDate(date);
  }

  function handleSwipe(swipedDate: LocalDate): void {
    setScrolledDate(swipedDate);
    onDateChange(swipedDate);
  }

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // A screen that is covered by another one can report a size of zero.
    if (layout.width > 0) setPageSize({ width: layout.width, height: layout.height });
  }

  return (
    <View style={[style, { marginLeft }]} onLayout={handleLayout}>
      <PageList
        key={`${anchor.jumpCount}:${pageSize.width}`}
        {...props}
        onDateChange={handleSwipe}
        anchorDate={anchor.date}
        pageSize={pageSize}
      />
    </View>
  );
}

type PageListProps = Omit<DatePagerProps, 'style' | 'marginLeft'> & { anchorDate: LocalDate; pageSize: PageSize };

function PageList({ date, daysPerPage, onDateChange, renderPage, anchorDate, pageSize }: PageListProps): ReactElement {
  const pageIndex = PAGE_RADIUS + countDaysBetween(anchorDate, date) / daysPerPage;
  const [initialIndex] = useState(pageIndex);
  const visibleIndexRef = useRef(pageIndex);

  // `FlatList` requires the same viewability callback for its whole life.
  const onDateChangeRef = useRef(onDateChange);
  useEffect(() => {
    onDateChangeRef.current = onDateChange;
  });
  const handleViewableItemsChanged = useCallback(
    ({ viewableItems: [page] }: { viewableItems: ViewToken<number>[] }) => {
      if (!page || page.index === visibleIndexRef.current) return;
      visibleIndexRef.current = page.item + PAGE_RADIUS;
      onDateChangeRef.current(addDays(anchorDate, page.item * daysPerPage));
    },
    [anchorDate, daysPerPage],
  );

  return (
    <FlatList
      horizontal
      pagingEnabled
      showsHorizontalScrollIndicator={false}
      scrollsToTop={false}
      data={PAGE_OFFSETS}
      keyExtractor={String}
      getItemLayout={(_data, index) => ({ index, length: pageSize.width, offset: pageSize.width * index })}
      initialScrollIndex={initialIndex}
      initialNumToRender={1}
      maxToRenderPerBatch={1}
      windowSize={2}
      viewabilityConfig={VIEWABILITY_CONFIG}
      onViewableItemsChanged={handleViewableItemsChanged}
      renderItem={({ item: pageOffset, index }) => (
        <View collapsable={false} aria-hidden={index !== pageIndex} style={pageSize}>
          <PageContent isVisible={index === pageIndex}>
            {renderPage(addDays(anchorDate, pageOffset * daysPerPage))}
          </PageContent>
        </View>
      )}
    />
  );
}

/** A neighbouring page mounts at low priority, so it never delays the visible one. */
function PageContent({ isVisible, children }: { isVisible: boolean; children: ReactElement }): ReactElement | null {
  const isPastFirstFrame = useDeferredValue(true, false);
  return isVisible || isPastFirstFrame ? children : null;
}

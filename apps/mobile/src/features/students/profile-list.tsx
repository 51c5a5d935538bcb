import { useState, type ReactElement, type ReactNode } from 'react';
import type { ScrollViewProps } from 'react-native';
import { CardList, Column, type CardListProps } from '../../ui';
import { usePullToRefresh } from '../../workspace';

/** What one tab of the student profile shows below the tab bar. */
export type ProfileTab<Item> = Omit<CardListProps<Item>, 'header'> & {
  /** Controls between the tab bar and the items. */
  toolbar?: ReactNode;
  sheet?: ReactNode;
};

type ProfileListProps<Item> = Pick<ScrollViewProps, 'onScroll'> & {
  overview: ReactNode;
  tabBar: ReactNode;
  tab: ProfileTab<Item>;
};

/** The list can always scroll until `tabBar` is at the top, so switching to a shorter tab does not move `tabBar`. */
export function ProfileList<Item>({ overview, tabBar, tab, onScroll }: ProfileListProps<Item>): ReactElement {
  const { toolbar, sheet, emptyState, ...listProps } = tab;
  const pullToRefresh = usePullToRefresh();
  const [viewportHeight, setViewportHeight] = useState(0);
  const [overviewHeight, setOverviewHeight] = useState(0);

  return (
    <Column grow onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}>
      <CardList
        {...listProps}
        {...pullToRefresh}
        minContentHeight={overviewHeight + viewportHeight}
        header={
          <Column gap="md">
            <Column gap="md" onLayout={({ nativeEvent }) => setOverviewHeight(nativeEvent.layout.height)}>
              {overview}
            </Column>
            {tabBar}
            {toolbar}
          </Column>
        }
        // The wrapper keeps the empty state from growing to `minContentHeight`, which would center it off screen.
        emptyState={<Column>{emptyState}</Column>}
        onScroll={onScroll}
      />
      {sheet}
    </Column>
  );
}

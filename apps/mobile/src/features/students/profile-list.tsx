import { useState, type ReactElement, type ReactNode } from 'react';
import { CardList, Column, type CardListProps } from '../../ui';
import { usePullToRefresh } from '../../workspace';

/** What one tab of the student profile shows below the tab bar. */
export type ProfileTab<Item> = Omit<CardListProps<Item>, 'header'> & {
  /** Controls between the tab bar and the items. */
  toolbar?: ReactNode;
  sheet?: ReactNode;
};

type ProfileListProps<Item> = { overview: ReactNode; tabBar: ReactNode; tab: ProfileTab<Item> };

/** It can always scroll until `tabBar` is at the top, so switching to a shorter tab does not move `tabBar`. */
export function ProfileList<Item>({ overview, tabBar, tab }: ProfileListProps<Item>): ReactElement {
  const { toolbar, sheet, ...listProps } = tab;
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
      />
      {sheet}
    </Column>
  );
}

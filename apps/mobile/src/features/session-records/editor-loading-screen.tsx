import type { ReactElement } from 'react';
import { Screen, ScreenHeader, Skeleton } from '../../ui';

/** Shown for the moment in which an editor's row or draft is still being read from storage. */
export function EditorLoadingScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <Skeleton rowCount={3} />
    </Screen>
  );
}

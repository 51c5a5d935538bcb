import type { ReactElement } from 'react';
import { Screen } from './screen';
import { ScreenHeader } from './screen-header';
import { Skeleton } from './skeleton';

/** Shown while an editor's initial values are being read from storage. */
export function EditorLoadingScreen(): ReactElement {
  return (
    <Screen header={<ScreenHeader leading="close" />}>
      <Skeleton rowCount={3} />
    </Screen>
  );
}

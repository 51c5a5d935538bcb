import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { Button } from './button';
import { EmptyState } from './empty-state';
import { Screen } from './screen';
import { closeScreen, ScreenHeader } from './screen-header';

/** `subject` is capitalised, such as "Session". */
export function NotFoundScreen({ subject = 'Page' }: { subject?: string }): ReactElement {
  return (
    <Screen header={<ScreenHeader />}>
      <EmptyState
        icon={SearchX}
        tone="neutral"
        title={`${subject} not found`}
        message="It may have been removed, or it hasn't synced to this phone yet."
      >
        <Button compact variant="tonal" label="Go back" onPress={closeScreen} />
      </EmptyState>
    </Screen>
  );
}

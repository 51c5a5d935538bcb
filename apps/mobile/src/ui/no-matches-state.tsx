import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { EmptyState } from './empty-state';

/** The result of a search without matches. The wrapper keeps it at the top of the list, above the keyboard. */
export function NoMatchesState({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View>
      <EmptyState icon={SearchX} tone="neutral" title={title} message={message} />
    </View>
  );
}

import { matchesName } from '@tutor/domain';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { CardList } from './card-list';
import { Icon } from './icon';
import { ListRow } from './list-row';
import { NoMatchesState } from './no-matches-state';
import { SearchField } from './search-field';
import { Sheet } from './sheet';
import { SPACING } from './theme';

export type SearchOption = {
  value: string;
  title: string;
  subtitle?: string | null;
  leading?: ReactNode;
  /** The text that the query is matched against. Defaults to `title`. */
  searchText?: string;
};

type SearchSheetProps = {
  title: string;
  searchLabel: string;
  options: readonly SearchOption[];
  selectedValue?: string | null;
  /** Above the options, such as a button that creates one. */
  listHeader?: ReactElement;
  /** Shown when there are no options at all. */
  emptyState?: ReactElement;
  onSelect: (value: string) => void;
  onClose: () => void;
};

/** A searchable list to choose one option from. Choosing calls `onClose`, then `onSelect`. */
export function SearchSheet(props: SearchSheetProps): ReactElement {
  return (
    <Sheet fullHeight title={props.title} onClose={props.onClose}>
      <SearchableOptions {...props} />
    </Sheet>
  );
}

function SearchableOptions(props: SearchSheetProps): ReactElement {
  const { searchLabel, options, selectedValue, listHeader, emptyState, onSelect, onClose } = props;
  const [query, setQuery] = useState('');
  const noMatchesState = <NoMatchesState title="No matches" message="Try another spelling." />;
  return (
    <>
      <View style={styles.search}>
        <SearchField label={searchLabel} initialQuery={query} onChange={setQuery} />
      </View>
      <CardList
        items={options.filter((option) => matchesName(option.searchText ?? option.title, query))}
        getKey={(option) => option.value}
        header={listHeader}
        emptyState={options.length === 0 ? emptyState : noMatchesState}
        renderItem={({ value, title, subtitle, leading }) => (
          <ListRow
            title={title}
            subtitle={subtitle}
            leading={leading}
            trailing={value === selectedValue ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => {
              onClose();
              onSelect(value);
            }}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({ search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });

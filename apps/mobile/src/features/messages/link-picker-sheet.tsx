import Check from 'lucide-react-native/icons/check';
import type { ReactElement, ReactNode } from 'react';
import { Button, CardList, Column, Icon, ListRow, Sheet, type IconSource } from '../../ui';

export type LinkPickerProps = {
  studentId: string;
  selectedId: string | null;
  /** Receives null when the user removes the link. */
  onSelect: (id: string | null) => void;
  onClose: () => void;
};

type LinkPickerSheetProps<Row> = Omit<LinkPickerProps, 'studentId'> & {
  title: string;
  icon: IconSource;
  rows: readonly Row[];
  /** Called only for visible rows. */
  describeRow: (row: Row) => { title: string; subtitle: string };
  filter?: ReactNode;
  emptyState: ReactElement;
};

export function LinkPickerSheet<Row extends { id: string }>(props: LinkPickerSheetProps<Row>): ReactElement {
  const { title, icon, rows, describeRow, filter, emptyState, selectedId, onSelect, onClose } = props;

  function selectRow(id: string | null): void {
    onClose();
    onSelect(id);
  }

  return (
    <Sheet fullHeight title={title} onClose={onClose}>
      <CardList
        items={rows}
        getKey={(row) => row.id}
        renderItem={(row) => (
          <ListRow
            {...describeRow(row)}
            icon={icon}
            trailing={row.id === selectedId ? <Icon icon={Check} color="primary" /> : null}
            onPress={() => selectRow(row.id)}
          />
        )}
        header={
          <Column gap="sm">
            {filter}
            {selectedId !== null && (
              <Button compact variant="neutral" label="Remove link" onPress={() => selectRow(null)} />
            )}
          </Column>
        }
        emptyState={emptyState}
      />
    </Sheet>
  );
}

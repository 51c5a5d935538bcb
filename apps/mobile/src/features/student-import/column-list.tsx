import { assignColumn, type ImportField, type StudentTable } from '@tutor/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { CardList, Column, Icon, RowContainer, RowGroup, StatusChip, SwitchRow, Text } from '../../ui';
import { FieldSheet } from './field-sheet';
import { getFieldLabel } from './import-messages';
import type { FileColumn, ImportPreview } from './import-preview';

type ColumnListProps = { preview: ImportPreview; header: ReactElement; onChange: (table: StudentTable) => void };

export function ColumnList({ preview: { table, columns }, header, onChange }: ColumnListProps): ReactElement {
  const [editedColumn, setEditedColumn] = useState<FileColumn | null>(null);

  function selectField({ columnIndex }: FileColumn, field: ImportField | null): void {
    setEditedColumn(null);
    onChange({ ...table, mapping: assignColumn(table.mapping, columnIndex, field) });
  }

  return (
    <>
      <CardList
        items={columns}
        getKey={({ columnIndex }) => String(columnIndex)}
        getSectionTitle={() => 'Tap a column to change what it fills'}
        renderItem={(column) => <ColumnRow column={column} onPress={() => setEditedColumn(column)} />}
        header={
          <Column gap="md">
            {header}
            <RowGroup>
              <SwitchRow
                title="File has column names"
                value={table.hasHeader}
                onChange={(hasHeader) => onChange({ ...table, hasHeader })}
              />
            </RowGroup>
          </Column>
        }
      />
      {editedColumn && (
        <FieldSheet
          column={editedColumn}
          onSelect={(field) => selectField(editedColumn, field)}
          onClose={() => setEditedColumn(null)}
        />
      )}
    </>
  );
}

function ColumnRow({ column, onPress }: { column: FileColumn; onPress: () => void }): ReactElement {
  const fieldLabel = getFieldLabel(column.field);
  return (
    <RowContainer
      accessibilityLabel={`${column.title}, ${fieldLabel}, first value ${column.sampleValue}`}
      onPress={onPress}
    >
      <Column grow>
        <Text variant="bodyStrong" numberOfLines={2}>
          {column.title}
        </Text>
        <Text variant="secondary" color="onSurfaceVariant" numberOfLines={1}>
          {column.sampleValue}
        </Text>
      </Column>
      <StatusChip label={fieldLabel} tone={column.field ? 'primary' : 'neutral'} />
      <Icon icon={ChevronRight} size={18} />
    </RowContainer>
  );
}

import { assignColumn, IMPORT_FIELDS, type ImportField, type StudentTable } from '@tutor/domain';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import {
  CardList,
  ChoiceChip,
  Column,
  Icon,
  Row,
  RowContainer,
  RowGroup,
  Sheet,
  StatusChip,
  SwitchRow,
  Text,
} from '../../ui';
import { FIELD_LABELS } from './import-messages';
import type { FileColumn, ImportPreview } from './import-preview';

type ColumnListProps = { preview: ImportPreview; header: ReactElement; onChange: (table: StudentTable) => void };

function getFieldLabel(field: ImportField | null): string {
  return field ? FIELD_LABELS[field] : 'Not imported';
}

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
        <Sheet title={`Import “${editedColumn.title}” as`} onClose={() => setEditedColumn(null)}>
          <Text color="onSurfaceVariant" numberOfLines={2}>
            First value: {editedColumn.sampleValue}
          </Text>
          <Row wrap role="radiogroup">
            {[...IMPORT_FIELDS, null].map((field) => (
              <ChoiceChip
                key={String(field)}
                label={getFieldLabel(field)}
                selected={field === editedColumn.field}
                onPress={() => selectField(editedColumn, field)}
              />
            ))}
          </Row>
        </Sheet>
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

import { IMPORT_FIELDS, type ImportField } from '@tutor/domain';
import type { ReactElement } from 'react';
import { Button, ChoiceChip, Row, Section, Sheet } from '../../ui';
import { getFieldLabel } from './import-messages';
import type { FileColumn } from './import-preview';

const FIELD_GROUPS = [
  { title: 'Student', fields: IMPORT_FIELDS.filter((field) => !field.startsWith('guardian')) },
  { title: 'Family', fields: IMPORT_FIELDS.filter((field) => field.startsWith('guardian')) },
];

type FieldSheetProps = { column: FileColumn; onSelect: (field: ImportField | null) => void; onClose: () => void };

export function FieldSheet({ column, onSelect, onClose }: FieldSheetProps): ReactElement {
  return (
    <Sheet
      title={`Import “${column.title}” as`}
      footer={<Button variant="neutral" label="Don't import this column" onPress={() => onSelect(null)} />}
      onClose={onClose}
    >
      {FIELD_GROUPS.map(({ title, fields }) => (
        <Section key={title} title={title}>
          <Row wrap role="radiogroup" aria-label={title}>
            {fields.map((field) => (
              <ChoiceChip
                key={field}
                label={getFieldLabel(field)}
                selected={field === column.field}
                onPress={() => onSelect(field)}
              />
            ))}
          </Row>
        </Section>
      ))}
    </Sheet>
  );
}

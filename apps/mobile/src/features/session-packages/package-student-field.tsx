import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Avatar, Column, FieldError, IconBadge, ListRow, RowGroup } from '../../ui';
import { useReplica } from '../../workspace';
import { StudentPickerSheet } from '../students/student-picker-sheet';
import type { PackageFormControl } from './package-schema';

const AVATAR_SIZE = 32;

/** A form that starts without a student opens the picker at once. Otherwise the student is fixed. */
export function PackageStudentField({ control }: { control: PackageFormControl }): ReactElement {
  const { field, fieldState } = useController({ control, name: 'studentId' });
  const student = useReplica().findRow('students', field.value);
  const [isEditable] = useState(student === null);
  const [isPickerOpen, setIsPickerOpen] = useState(isEditable);
  return (
    <Column gap="xs">
      <RowGroup>
        <ListRow
          title={student?.name ?? 'Choose a student'}
          leading={
            student ? (
              <Avatar person={student} size={AVATAR_SIZE} />
            ) : (
              <IconBadge icon={UserRound} tone="neutral" size={AVATAR_SIZE} />
            )
          }
          onPress={isEditable ? () => setIsPickerOpen(true) : undefined}
        />
      </RowGroup>
      <FieldError message={fieldState.error?.message} />
      {isPickerOpen && (
        <StudentPickerSheet selectedId={student?.id} onSelect={field.onChange} onClose={() => setIsPickerOpen(false)} />
      )}
    </Column>
  );
}

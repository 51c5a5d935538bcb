import { countActiveCredits, formatCount } from '@tutor/domain';
import UserRound from 'lucide-react-native/icons/user-round';
import { useState, type ReactElement } from 'react';
import { Avatar, Column, FieldError, IconBadge, ListRow, RowGroup } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';
import { StudentPickerSheet } from '../../students/student-picker-sheet';

type StudentFieldProps = { studentId: string; errorText: string | undefined; onChange: (studentId: string) => void };

/** The picker opens at once when there is no student, because that is always the first choice to make. */
export function StudentField({ studentId, errorText, onChange }: StudentFieldProps): ReactElement {
  const replica = useReplica();
  const { today } = useDisplay();
  const student = replica.findRow('students', studentId);
  const [isOpen, setIsOpen] = useState(student === null);
  const creditCount = countActiveCredits(replica.listRowsByField('packages', 'studentId', studentId), today);
  const creditText = creditCount > 0 ? `${formatCount(creditCount, 'credit')} left` : 'No credits';

  return (
    <Column gap="xs">
      <RowGroup>
        <ListRow
          title={student?.name ?? 'Student'}
          subtitle={student ? [student.level, creditText].filter(Boolean).join(' · ') : 'Who is this session for?'}
          accessibilityLabel={`Student, ${student?.name ?? 'not chosen'}`}
          leading={student ? <Avatar person={student} size={40} /> : <IconBadge icon={UserRound} />}
          onPress={() => setIsOpen(true)}
        />
      </RowGroup>
      <FieldError message={errorText} />
      {isOpen && <StudentPickerSheet selectedId={studentId} onSelect={onChange} onClose={() => setIsOpen(false)} />}
    </Column>
  );
}

import type { Student } from '@tutor/domain';
import Pencil from 'lucide-react-native/icons/pencil';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import Target from 'lucide-react-native/icons/target';
import UserRound from 'lucide-react-native/icons/user-round';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactElement } from 'react';
import { Button, Card, Column, Icon, ListRow, Row, RowGroup, Sheet, Text, type IconSource } from '../../ui';
import { openStudentEditor } from './student-navigation';

type StudentDetail = { label: string; icon: IconSource; values: string[] };

function listStudentDetails(student: Student): StudentDetail[] {
  return [
    { label: 'Goals', icon: Target, fields: [student.goals] },
    { label: 'Notes', icon: StickyNote, fields: [student.notes] },
    { label: 'Contact', icon: UserRound, fields: [student.phone, student.email] },
    { label: 'Parent', icon: UsersRound, fields: [student.guardianName, student.guardianPhone, student.guardianEmail] },
  ]
    .map(({ fields, ...detail }) => ({ ...detail, values: fields.filter((value): value is string => Boolean(value)) }))
    .filter(({ values }) => values.length > 0);
}

/** Shows two lines of each detail, so the tabs stay on screen. Pressing it opens the full, selectable text. */
export function StudentDetailsCard({ student }: { student: Student }): ReactElement {
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const details = listStudentDetails(student);

  function editStudent(): void {
    setIsSheetOpen(false);
    openStudentEditor(student);
  }

  if (details.length === 0) {
    return (
      <RowGroup>
        <ListRow
          icon={Pencil}
          color="primary"
          title="Add goals, notes and contact details"
          trailing={null}
          onPress={editStudent}
        />
      </RowGroup>
    );
  }
  return (
    <>
      <Card onPress={() => setIsSheetOpen(true)}>
        {details.map(({ label, icon, values }) => (
          <Row key={label} align="flex-start">
            <Icon icon={icon} size={18} />
            <Column grow>
              <Text variant="secondary" numberOfLines={2}>
                <Text variant="secondaryStrong" color="onSurfaceVariant">{`${label}: `}</Text>
                {values.join(', ')}
              </Text>
            </Column>
          </Row>
        ))}
      </Card>
      {isSheetOpen && (
        <Sheet
          title={student.name}
          onClose={() => setIsSheetOpen(false)}
          footer={<Button variant="tonal" icon={Pencil} label="Edit student" onPress={editStudent} />}
        >
          {details.map(({ label, values }) => (
            <Column key={label} gap="xxs">
              <Text variant="secondaryStrong" color="onSurfaceVariant">
                {label}
              </Text>
              <Text selectable>{values.join('\n')}</Text>
            </Column>
          ))}
        </Sheet>
      )}
    </>
  );
}

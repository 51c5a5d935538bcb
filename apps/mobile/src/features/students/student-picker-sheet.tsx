import { router } from 'expo-router';
import UserPlus from 'lucide-react-native/icons/user-plus';
import Users from 'lucide-react-native/icons/users';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { Avatar, Button, EmptyState, SearchSheet } from '../../ui';
import { useNewRowId, useReplica } from '../../workspace';
import { listStudents } from './selectors';

type StudentPickerSheetProps = {
  selectedId?: string | null;
  onSelect: (studentId: string) => void;
  onClose: () => void;
};

/** Lists the students who are not archived. A student created from this sheet is selected at once. */
export function StudentPickerSheet({ selectedId, onSelect, onClose }: StudentPickerSheetProps): ReactElement {
  const replica = useReplica();
  const newId = useNewRowId();
  const isNewStudentSaved = replica.findRow('students', newId) !== null;
  const selectNewStudent = useEffectEvent(() => {
    onClose();
    onSelect(newId);
  });
  useEffect(() => {
    if (isNewStudentSaved) selectNewStudent();
  }, [isNewStudentSaved]);

  return (
    <SearchSheet
      title="Choose a student"
      searchLabel="Search by name"
      options={listStudents(replica, 'active').map((student) => ({
        value: student.id,
        title: student.name,
        subtitle: student.level,
        leading: <Avatar person={student} size={36} />,
      }))}
      selectedValue={selectedId}
      listHeader={
        <Button
          compact
          variant="tonal"
          icon={UserPlus}
          label="New student"
          onPress={() => router.push(`/students/new?newId=${newId}`)}
        />
      }
      emptyState={
        <EmptyState icon={Users} title="No connected students yet" message="Add your first student to continue." />
      }
      onSelect={onSelect}
      onClose={onClose}
    />
  );
}

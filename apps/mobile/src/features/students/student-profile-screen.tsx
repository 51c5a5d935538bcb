import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ReactElement } from 'react';
import { IconButton, NotFoundScreen, Screen, ScreenHeader } from '../../ui';
import { useReplica } from '../../workspace';
import { ArchiveStudentSheet } from './archive-student-sheet';
import { ProfileContent } from './profile-content';
import { StudentMenu } from './student-menu';

/** The scroll offset, in points, beyond which the name in the list is out of view. */
const NAME_HIDDEN_OFFSET = 32;

export function StudentProfileScreen(): ReactElement {
  const { id, tab } = useLocalSearchParams<{ id: string; tab?: string }>();
  const student = useReplica().findRow('students', id);
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | null>(null);
  const [isNameHidden, setIsNameHidden] = useState(false);
  if (!student) return <NotFoundScreen subject="Student" />;

  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title={isNameHidden ? student.name : 'Student'}
          action={<IconButton icon={Ellipsis} label="Student actions" onPress={() => setOpenSheet('menu')} />}
        />
      }
    >
      <ProfileContent
        student={student}
        initialTabName={tab}
        onScroll={({ nativeEvent }) => setIsNameHidden(nativeEvent.contentOffset.y > NAME_HIDDEN_OFFSET)}
      />
      {openSheet === 'menu' && (
        <StudentMenu student={student} onArchive={() => setOpenSheet('archive')} onClose={closeSheet} />
      )}
      {openSheet === 'archive' && <ArchiveStudentSheet student={student} onClose={closeSheet} />}
    </Screen>
  );
}

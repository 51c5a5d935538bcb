import { formatUpcomingSessions, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Sparkles from 'lucide-react-native/icons/sparkles';
import UserCheck from 'lucide-react-native/icons/user-check';
import type { ReactElement } from 'react';
import { useAdapters } from '../../adapters/adapters-context';
import { ActionSheet, type SheetAction } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { getTimeZoneLabel } from '../profile/time-zone-options';
import { listUpcomingSessions } from '../sessions/selectors';
import { openStudentEditor } from './student-navigation';
import { useStudentStatusActions } from './use-student-status-actions';

type StudentMenuProps = { student: Student; onArchive: () => void; onClose: () => void };

export function StudentMenu({ student, onArchive, onClose }: StudentMenuProps): ReactElement {
  const display = useDisplay();
  const { device } = useAdapters();
  const { activateStudent } = useStudentStatusActions(student);
  const sessions = listUpcomingSessions(useReplica(), student.id, useNow());
  const timeZoneLabel = getTimeZoneLabel(display.timeZone);

  const actions: (SheetAction | false)[] = [
    { label: 'Edit student', icon: Pencil, onPress: () => openStudentEditor(student) },
    student.status === 'invited' && {
      label: 'Mark active',
      description: 'Or wait for their first completed session',
      icon: UserCheck,
      onPress: activateStudent,
    },
    sessions.length > 0 && {
      label: 'Share upcoming sessions',
      icon: Share,
      onPress: () => device.shareText(formatUpcomingSessions({ student, sessions, display, timeZoneLabel })),
    },
    {
      label: 'Ask the assistant',
      icon: Sparkles,
      onPress: () => router.dismissTo(`/assistant?studentId=${student.id}`),
    },
    student.status === 'archived'
      ? { label: 'Restore student', icon: ArchiveRestore, onPress: activateStudent }
      : { label: 'Archive student', icon: Archive, onPress: onArchive },
  ];
  return <ActionSheet title={student.name} actions={actions.filter((action) => action !== false)} onClose={onClose} />;
}

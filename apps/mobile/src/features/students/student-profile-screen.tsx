import type { Student } from '@tutor/domain';
import { useLocalSearchParams } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { useState, type ComponentType, type ReactElement } from 'react';
import { Column, IconButton, NotFoundScreen, Screen, ScreenHeader, SegmentedControl } from '../../ui';
import { useReplica } from '../../workspace';
import { StudentThreadTab } from '../messages/student-thread-tab';
import { StudentPackagesTab } from '../session-packages/student-packages-tab';
import { SyncBanner } from '../sync-status/sync-banner';
import { StudentVideosTab } from '../videos/student-videos-tab';
import { ArchiveStudentSheet } from './archive-student-sheet';
import { StudentActions } from './student-actions';
import { StudentDetailsCard } from './student-details-card';
import { StudentMenu } from './student-menu';
import { StudentSessionsTab } from './student-sessions-tab';
import { StudentSummary } from './student-summary';

/** Each tab is one virtualised list that starts with `header`, so the whole profile scrolls together. */
type ProfileTab = { value: string; label: string; Content: ComponentType<{ student: Student; header: ReactElement }> };

const PROFILE_TABS: readonly [ProfileTab, ...ProfileTab[]] = [
  { value: 'sessions', label: 'Sessions', Content: StudentSessionsTab },
  { value: 'packages', label: 'Packages', Content: StudentPackagesTab },
  { value: 'videos', label: 'Videos', Content: StudentVideosTab },
  { value: 'thread', label: 'Thread', Content: StudentThreadTab },
];

export function StudentProfileScreen(): ReactElement {
  const params = useLocalSearchParams<{ id: string; tab?: string }>();
  const student = useReplica().findRow('students', params.id);
  const [tabValue, setTabValue] = useState(params.tab);
  const [openSheet, setOpenSheet] = useState<'menu' | 'archive' | null>(null);
  if (!student) return <NotFoundScreen subject="Student" />;

  const tab = PROFILE_TABS.find(({ value }) => value === tabValue) ?? PROFILE_TABS[0];
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <Screen
      scrollable={false}
      header={
        <ScreenHeader
          title="Student"
          action={<IconButton icon={Ellipsis} label="Student actions" onPress={() => setOpenSheet('menu')} />}
        />
      }
    >
      <tab.Content
        student={student}
        header={
          <Column gap="md">
            <SyncBanner />
            <StudentSummary student={student} />
            <StudentActions student={student} />
            <StudentDetailsCard student={student} />
            <SegmentedControl options={PROFILE_TABS} value={tab.value} onChange={setTabValue} />
          </Column>
        }
      />
      {openSheet === 'menu' && (
        <StudentMenu student={student} onArchive={() => setOpenSheet('archive')} onClose={closeSheet} />
      )}
      {openSheet === 'archive' && <ArchiveStudentSheet student={student} onClose={closeSheet} />}
    </Screen>
  );
}

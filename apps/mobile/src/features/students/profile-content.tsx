import type { Student } from '@tutor/domain';
import { useState, type ReactElement } from 'react';
import type { ScrollViewProps } from 'react-native';
import { SegmentedControl } from '../../ui';
import { useStudentThreadTab } from '../messages/use-student-thread-tab';
import { useStudentPackagesTab } from '../session-packages/use-student-packages-tab';
import { SyncBanner } from '../sync-status/sync-banner';
import { useStudentVideosTab } from '../videos/use-student-videos-tab';
import { ProfileList } from './profile-list';
import { StudentActions } from './student-actions';
import { StudentDetailsCard } from './student-details-card';
import { StudentSummary } from './student-summary';
import { useStudentSessionsTab } from './use-student-sessions-tab';

const TAB_OPTIONS = [
  { value: 'sessions', label: 'Sessions' },
  { value: 'packages', label: 'Packages' },
  { value: 'videos', label: 'Videos' },
  { value: 'thread', label: 'Thread' },
] as const;

type ProfileContentProps = Pick<ScrollViewProps, 'onScroll'> & { student: Student; initialTabName?: string };

export function ProfileContent({ student, initialTabName, onScroll }: ProfileContentProps): ReactElement {
  const [tabName, setTabName] = useState(
    TAB_OPTIONS.find(({ value }) => value === initialTabName)?.value ?? 'sessions',
  );
  const listProps = {
    overview: (
      <>
        <SyncBanner />
        <StudentSummary student={student} />
        <StudentActions student={student} />
        <StudentDetailsCard student={student} />
      </>
    ),
    tabBar: <SegmentedControl options={TAB_OPTIONS} value={tabName} onChange={setTabName} />,
    onScroll,
  };
  // The elements have one type, so React keeps the list mounted, with its scroll offset, when `tabName` changes.
  const listsByTabName = {
    sessions: <ProfileList {...listProps} tab={useStudentSessionsTab(student)} />,
    packages: <ProfileList {...listProps} tab={useStudentPackagesTab(student)} />,
    videos: <ProfileList {...listProps} tab={useStudentVideosTab(student)} />,
    thread: <ProfileList {...listProps} tab={useStudentThreadTab(student)} />,
  };
  return listsByTabName[tabName];
}

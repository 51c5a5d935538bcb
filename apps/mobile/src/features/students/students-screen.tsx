import { matchesName, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Import from 'lucide-react-native/icons/import';
import Users from 'lucide-react-native/icons/users';
import { useMemo, useState, type ReactElement } from 'react';
import {
  Button,
  CardList,
  ChoiceChip,
  Column,
  EmptyState,
  FloatingButton,
  IconButton,
  NoMatchesState,
  Row,
  Screen,
  SearchField,
  TabHeader,
} from '../../ui';
import { usePullToRefresh, useReplica } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { listStudents, type StudentFilter } from './selectors';
import { StudentRow } from './student-row';

function openImport(): void {
  router.push('/students/import');
}

export function StudentsScreen(): ReactElement {
  const replica = useReplica();
  const pullToRefresh = usePullToRefresh();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState<StudentFilter>('active');
  const studentsByFilter = useMemo(
    () => ({ active: listStudents(replica, 'active'), archived: listStudents(replica, 'archived') }),
    [replica],
  );
  const matchesQuery = (student: Student): boolean => query === '' || matchesName(student.name, query);
  const activeStudents = studentsByFilter.active.filter(matchesQuery);
  const archivedStudents = studentsByFilter.archived.filter(matchesQuery);

  function openNewStudent(): void {
    // The archived filter would hide the new student.
    setFilter('active');
    router.push('/students/new');
  }

  return (
    <Screen
      scrollable={false}
      header={
        <TabHeader
          title="Students"
          actions={<IconButton icon={Import} label="Import students" onPress={openImport} />}
        />
      }
    >
      <CardList
        {...pullToRefresh}
        items={filter === 'active' ? activeStudents : archivedStudents}
        getKey={(student) => student.id}
        renderItem={(student) => <StudentRow student={student} />}
        header={
          <Column gap="sm">
            <SyncBanner />
            {replica.countRows('students') > 0 && (
              <>
                <SearchField label="Search by name" initialQuery={query} onChange={setQuery} />
                <Row wrap role="radiogroup" aria-label="Filter by status">
                  <ChoiceChip
                    label={`Active ${activeStudents.length}`}
                    selected={filter === 'active'}
                    onPress={() => setFilter('active')}
                  />
                  <ChoiceChip
                    label={`Archived ${archivedStudents.length}`}
                    selected={filter === 'archived'}
                    onPress={() => setFilter('archived')}
                  />
                </Row>
              </>
            )}
          </Column>
        }
        emptyState={<StudentsEmptyState filter={filter} hasQuery={query.trim() !== ''} onAddStudent={openNewStudent} />}
      />
      <FloatingButton label="New student" onPress={openNewStudent} />
    </Screen>
  );
}

type StudentsEmptyStateProps = { filter: StudentFilter; hasQuery: boolean; onAddStudent: () => void };

function StudentsEmptyState({ filter, hasQuery, onAddStudent }: StudentsEmptyStateProps): ReactElement {
  if (hasQuery) {
    const otherFilterLabel = filter === 'active' ? 'Archived' : 'Active';
    const message = `Try another spelling, or look under ${otherFilterLabel}.`;
    return <NoMatchesState title="No matching students" message={message} />;
  }
  if (filter === 'archived') {
    const message = 'Students you archive keep their history and appear here.';
    return <EmptyState icon={Archive} tone="neutral" title="No archived students" message={message} />;
  }
  return (
    <EmptyState
      icon={Users}
      title="No connected students yet"
      message="Add your first student, or bring your list from another app."
    >
      <Button compact label="Add a student" onPress={onAddStudent} />
      <Button compact variant="tonal" label="Import from a file or contacts" onPress={openImport} />
    </EmptyState>
  );
}

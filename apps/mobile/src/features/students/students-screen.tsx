import { matchesName, type Student } from '@tutor/domain';
import { router } from 'expo-router';
import Archive from 'lucide-react-native/icons/archive';
import Import from 'lucide-react-native/icons/import';
import SearchX from 'lucide-react-native/icons/search-x';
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
  Row,
  Screen,
  SearchField,
  TabHeader,
} from '../../ui';
import { usePullToRefresh, useReplica } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { listStudents, type StudentFilter } from './selectors';
import { StudentRow } from './student-row';

const openNewStudent = (): void => router.push('/students/new');
const openImport = (): void => router.push('/students/import');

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
  const active = studentsByFilter.active.filter(matchesQuery);
  const archived = studentsByFilter.archived.filter(matchesQuery);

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
        items={filter === 'active' ? active : archived}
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
                    label={`Active ${active.length}`}
                    selected={filter === 'active'}
                    onPress={() => setFilter('active')}
                  />
                  <ChoiceChip
                    label={`Archived ${archived.length}`}
                    selected={filter === 'archived'}
                    onPress={() => setFilter('archived')}
                  />
                </Row>
              </>
            )}
          </Column>
        }
        emptyState={<StudentsEmptyState filter={filter} hasQuery={query.trim() !== ''} />}
      />
      <FloatingButton label="New student" onPress={openNewStudent} />
    </Screen>
  );
}

function StudentsEmptyState({ filter, hasQuery }: { filter: StudentFilter; hasQuery: boolean }): ReactElement {
  if (hasQuery) {
    const otherFilterLabel = filter === 'active' ? 'Archived' : 'Active';
    const message = `Try another spelling, or look under ${otherFilterLabel}.`;
    return <EmptyState icon={SearchX} tone="neutral" title="No matching students" message={message} />;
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
      <Button compact label="Add a student" onPress={openNewStudent} />
      <Button compact variant="tonal" label="Import from a file or contacts" onPress={openImport} />
    </EmptyState>
  );
}

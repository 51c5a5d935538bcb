import type { LocalDate, TableName } from '@tutor/domain';
import { router } from 'expo-router';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { IconBadge, ListRow, RowGroup, Section, type IconSource } from '../../ui';
import { useReplica } from '../../workspace';

/** A step is done once its table has a row. */
type OnboardingStep = { table: TableName; title: string; description: string; icon: IconSource; path: string };

function listSteps(date: LocalDate): OnboardingStep[] {
  return [
    {
      table: 'availabilitySlots',
      title: 'Set your hours',
      description: 'So booking can suggest free times',
      icon: Clock,
      path: '/availability/hours/new',
    },
    {
      table: 'students',
      title: 'Add your first student',
      description: 'A name is enough to start',
      icon: UserPlus,
      path: '/students/new',
    },
    {
      table: 'sessions',
      title: 'Book your first session',
      description: 'Once, or every week',
      icon: CalendarPlus,
      path: `/sessions/new?date=${date}`,
    },
  ];
}

export function OnboardingChecklist({ date }: { date: LocalDate }): ReactElement {
  const replica = useReplica();
  const steps = listSteps(date).map((step) => ({ ...step, isDone: replica.countRows(step.table) > 0 }));
  const doneCount = steps.filter(({ isDone }) => isDone).length;

  return (
    <Section title={`Get started · ${doneCount} of ${steps.length} done`}>
      <RowGroup>
        {steps.map(({ table, title, description, icon, path, isDone }) =>
          isDone ? (
            <ListRow
              key={table}
              title={title}
              subtitle="Done"
              color="onSurfaceVariant"
              leading={<IconBadge icon={Check} tone="neutral" />}
            />
          ) : (
            <ListRow
              key={table}
              title={title}
              subtitle={description}
              leading={<IconBadge icon={icon} />}
              onPress={() => router.push(path)}
            />
          ),
        )}
      </RowGroup>
    </Section>
  );
}

import CalendarSearch from 'lucide-react-native/icons/calendar-search';
import FileText from 'lucide-react-native/icons/file-text';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Sparkles from 'lucide-react-native/icons/sparkles';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { ChoiceChip, Column, IconBadge, ListRow, RowGroup, SPACING, Text, type IconSource } from '../../ui';
import { useReplica } from '../../workspace';
import { listSessionRecords } from '../session-records/selectors';
import type { ContextRows } from './selectors';

type StarterPrompt = { text: string; icon: IconSource };

function useStarterPrompts(contextRows: ContextRows | null): StarterPrompt[] {
  const replica = useReplica();
  if (!contextRows) {
    return [
      { text: 'Find an hour tomorrow afternoon', icon: CalendarSearch },
      { text: 'Find 30 minutes next week', icon: CalendarSearch },
      { text: 'Plan a first session', icon: Lightbulb },
    ];
  }
  // Without a record of the attached session, the model would present an earlier session's record as this one.
  const { session } = contextRows;
  const hasSessionRecord =
    session !== null && listSessionRecords(replica, session.id).some((record) => !record.private);
  return [
    { text: hasSessionRecord ? 'Summarize this session' : 'Summarize the last session', icon: FileText },
    { text: 'Plan the next session', icon: Lightbulb },
    { text: 'Write a progress update', icon: TrendingUp },
    { text: 'Find an hour next week', icon: CalendarSearch },
  ];
}

type StarterPromptsProps = { contextRows: ContextRows | null; onSelect: (prompt: string) => void };

/** Shown in place of an empty chat. */
export function AssistantIntroduction({
  contextRows,
  onSelect,
  canSend,
}: StarterPromptsProps & { canSend: boolean }): ReactElement {
  const prompts = useStarterPrompts(contextRows);
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.introduction}
    >
      <Column gap="md" align="center" justify="center" style={styles.heading}>
        <IconBadge icon={Sparkles} size={56} />
        <Column gap="xs">
          <Text role="heading" variant="heading" align="center">
            Draft notes, find free times
          </Text>
          <Text color="onSurfaceVariant" align="center">
            {contextRows
              ? 'Nothing is saved or booked until you confirm.'
              : 'Attach a student to work from their records.'}
          </Text>
        </Column>
      </Column>
      {canSend && (
        <RowGroup>
          {prompts.map(({ text, icon }) => (
            <ListRow key={text} icon={icon} title={text} trailing={null} onPress={() => onSelect(text)} />
          ))}
        </RowGroup>
      )}
    </ScrollView>
  );
}

/** The same prompts in one line, for a chat that already has turns. */
export function StarterPromptChips({ contextRows, onSelect }: StarterPromptsProps): ReactElement {
  const prompts = useStarterPrompts(contextRows);
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.chips}
      contentContainerStyle={styles.chipsContent}
    >
      {prompts.map(({ text }) => (
        <ChoiceChip key={text} label={text} onPress={() => onSelect(text)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  introduction: { flexGrow: 1, gap: SPACING.lg, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  heading: { flexGrow: 1 },
  chips: { flexGrow: 0, flexShrink: 0 },
  chipsContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
});

import type { TableName } from '@tutor/domain';
import Bell from 'lucide-react-native/icons/bell';
import Calendar from 'lucide-react-native/icons/calendar';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import Clock from 'lucide-react-native/icons/clock';
import MessageSquare from 'lucide-react-native/icons/message-square';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Ticket from 'lucide-react-native/icons/ticket';
import UserRound from 'lucide-react-native/icons/user-round';
import Video from 'lucide-react-native/icons/video';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement, ReactNode } from 'react';
import type { PendingMutation } from '../../sync/mutation';
import { Column, IconBadge, Row, Text, type IconSource } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { MUTATION_DEFINITIONS } from '../mutation-definitions';
import { ChangePanel } from './change-panel';
import { describeChange } from './describe-change';

const TABLE_ICONS: Readonly<Record<TableName, IconSource>> = {
  students: UserRound,
  packages: Ticket,
  sessions: Calendar,
  availabilitySlots: Clock,
  availabilityExceptions: CalendarX,
  payments: Wallet,
  sessionRecords: NotebookPen,
  messages: MessageSquare,
  videos: Video,
  annotations: Video,
  analyses: Video,
  notifications: Bell,
};

type MutationContentProps = { mutation: PendingMutation; caption?: string; chip?: ReactNode };

/** The name and content of a queued edit, as they were when the user saved it. */
export function MutationContent({ mutation, caption, chip }: MutationContentProps): ReactElement {
  const { currency: enteredCurrency } = mutation.input as { currency?: string };
  const context = { replica: useReplica(), display: useDisplay(), enteredCurrency };
  const { changes, changeCount } = mutation.preview;
  const descriptions = changes.map((change) => describeChange(change, context));
  const subject = changeCount === 1 ? descriptions[0]?.subject : undefined;
  return (
    <Column gap="sm">
      <Row gap="md">
        {changes[0] && <IconBadge icon={TABLE_ICONS[changes[0].table]} tone="neutral" />}
        <Column grow>
          <Text variant="rowTitle">{MUTATION_DEFINITIONS.find(({ type }) => type === mutation.type)?.label}</Text>
          {subject ? (
            <Text variant="secondary" color="onSurfaceVariant" numberOfLines={3}>
              {subject}
            </Text>
          ) : null}
        </Column>
        {chip}
      </Row>
      <ChangePanel
        caption={caption}
        changes={descriptions}
        omittedCount={changeCount - changes.length}
        showsSubjects={changeCount > 1}
      />
    </Column>
  );
}

import {
  formatRelativeInstant,
  formatTimeSearch,
  formatWeekdayDate,
  listSearchRanges,
  type AssistantTurn,
  type Instant,
  type Session,
  type SessionProposal,
} from '@tutor/domain';
import { router } from 'expo-router';
import { useDeferredValue, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { Button, Card, Column, Row, StatusChip, Text } from '../../ui';
import { useDisplay, useNow, useReplica } from '../../workspace';
import { FreeTimePicker } from './free-time-picker';
import { openSessionEditor } from './open-session-editor';
import { listFreeDays, listSessionsAtProposedStarts } from './selectors';

type ProposalCardProps = { turn: AssistantTurn; proposal: SessionProposal };

export function ProposalCard({ turn, proposal }: ProposalCardProps): ReactElement {
  const { timeZone, today } = useDisplay();
  const now = useNow();
  // The tab stays mounted under other screens, whose saves must not wait for this search.
  const replica = useDeferredValue(useReplica());
  const freeDays = useMemo(() => listFreeDays(replica, proposal, now, timeZone), [replica, proposal, now, timeZone]);
  const [reviewedStart, setReviewedStart] = useState<Instant | null>(null);
  const bookedSession = listSessionsAtProposedStarts(replica, proposal).find(({ studentId, startsAt }) =>
    turn.contextStudentId ? studentId === turn.contextStudentId : startsAt === reviewedStart,
  );
  const [firstDay] = freeDays;

  function reviewSession(startsAt: Instant): void {
    setReviewedStart(startsAt);
    openSessionEditor(turn, { startsAt, durationMin: proposal.durationMin });
  }

  if (bookedSession) return <BookedCard session={bookedSession} />;
  if (!firstDay) return <NoFreeTimeCard turn={turn} proposal={proposal} />;
  const details = [
    replica.findRow('students', turn.contextStudentId)?.name,
    freeDays.length === 1 && formatWeekdayDate(firstDay.date, today),
    `${proposal.durationMin} min`,
    'free times',
  ];
  return (
    <Card>
      <CardHeading
        title="Proposed session"
        subtitle={details.filter(Boolean).join(' · ')}
        chip={<StatusChip label="Not saved" tone="warning" />}
      />
      <FreeTimePicker freeDays={freeDays} onConfirm={reviewSession} />
    </Card>
  );
}

function BookedCard({ session }: { session: Session }): ReactElement {
  const details = [
    useReplica().findRow('students', session.studentId)?.name,
    formatRelativeInstant(session.startsAt, useDisplay()),
    `${session.durationMin} min`,
  ];
  return (
    <Card>
      <CardHeading
        title={session.type}
        subtitle={details.join(' · ')}
        chip={<StatusChip label="Booked" tone="primary" />}
      />
      <Button compact variant="neutral" label="Open session" onPress={() => router.push(`/sessions/${session.id}`)} />
    </Card>
  );
}

function NoFreeTimeCard({ turn, proposal }: ProposalCardProps): ReactElement {
  const { timeZone, today } = useDisplay();
  const hasPassed = listSearchRanges(proposal, useNow(), timeZone).length === 0;
  const date = proposal.dates.find((proposedDate) => proposedDate >= today) ?? today;
  return (
    <Card>
      <CardHeading
        title={hasPassed ? 'These times have passed' : 'No free times'}
        subtitle={`For ${formatTimeSearch(proposal, today)}`}
      />
      <Button
        compact
        variant="neutral"
        label="Choose a time yourself"
        onPress={() => openSessionEditor(turn, { date, durationMin: proposal.durationMin })}
      />
    </Card>
  );
}

function CardHeading({ title, subtitle, chip }: { title: string; subtitle: string; chip?: ReactNode }): ReactElement {
  return (
    <Column gap="xxs">
      <Row wrap justify="space-between">
        <Text variant="rowTitle">{title}</Text>
        {chip}
      </Row>
      <Text variant="secondary" color="onSurfaceVariant">
        {subtitle}
      </Text>
    </Column>
  );
}

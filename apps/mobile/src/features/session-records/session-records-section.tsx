import { formatMonthDay, getLocalDate, type Session } from '@tutor/domain';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Section } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { PrivateMark } from './private-mark';
import { RecordCard } from './record-card';
import { RecordDraftBanner } from './record-draft-banner';
import { RecordText } from './record-text';
import { findPreviousRecord, listSessionRecords, type PreviousRecord } from './selectors';

/** The previous record and this session's own. Place it in a parent that has a gap. */
export function SessionRecordsSection({ session }: { session: Session }): ReactElement {
  const replica = useReplica();
  const previousRecord = findPreviousRecord(replica, session);
  const records = listSessionRecords(replica, session.id);
  return (
    <>
      {previousRecord && <PreviousRecordSection {...previousRecord} />}
      {records.length > 0 && (
        <Section title="This session">
          {records.map((record) => (
            <RecordCard key={record.id} session={session} record={record} />
          ))}
        </Section>
      )}
      <RecordDraftBanner
        draftId={session.id}
        title="Unfinished record."
        editorPath={`/records/new?sessionId=${session.id}`}
      />
    </>
  );
}

function PreviousRecordSection({ record, session }: PreviousRecord): ReactElement {
  const { timeZone, today } = useDisplay();
  return (
    <Section title={`Last session · ${formatMonthDay(getLocalDate(session.startsAt, timeZone), today)}`}>
      <Card onPress={() => router.push(`/sessions/${session.id}`)}>
        <RecordText record={record} numberOfLines={4} />
        {record.private && <PrivateMark />}
      </Card>
    </Section>
  );
}

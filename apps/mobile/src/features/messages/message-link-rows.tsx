import { formatRelativeInstant, type MessageContent } from '@tutor/domain';
import Calendar from 'lucide-react-native/icons/calendar';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactElement } from 'react';
import { RowGroup, Section, ValueRow } from '../../ui';
import { useDisplay, useReplica } from '../../workspace';
import { findMessageLinks } from './selectors';
import { SessionPickerSheet } from './session-picker-sheet';
import { VideoPickerSheet } from './video-picker-sheet';

type LinkField = 'sessionId' | 'videoId';

type MessageLinkRowsProps = {
  studentId: string;
  linkIds: Pick<MessageContent, LinkField>;
  onChange: (field: LinkField, id: string | null) => void;
};

export function MessageLinkRows({ studentId, linkIds, onChange }: MessageLinkRowsProps): ReactElement {
  const display = useDisplay();
  const { session, video } = findMessageLinks(useReplica(), { studentId, ...linkIds });
  const [openField, setOpenField] = useState<LinkField | null>(null);
  const PickerSheet = openField === 'sessionId' ? SessionPickerSheet : VideoPickerSheet;

  return (
    <Section title="Link to (optional)">
      <RowGroup>
        <ValueRow
          icon={Calendar}
          label="Session"
          value={session ? formatRelativeInstant(session.startsAt, display) : 'None'}
          onPress={() => setOpenField('sessionId')}
        />
        <ValueRow
          icon={Video}
          label="Video"
          value={video ? formatRelativeInstant(video.recordedAt, display) : 'None'}
          onPress={() => setOpenField('videoId')}
        />
      </RowGroup>
      {openField && (
        <PickerSheet
          studentId={studentId}
          selectedId={linkIds[openField]}
          onSelect={(id) => onChange(openField, id)}
          onClose={() => setOpenField(null)}
        />
      )}
    </Section>
  );
}

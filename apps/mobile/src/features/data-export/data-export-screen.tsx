import type { TableName } from '@tutor/domain';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import FileBraces from 'lucide-react-native/icons/file-braces';
import FolderArchive from 'lucide-react-native/icons/folder-archive';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share from 'lucide-react-native/icons/share';
import Ticket from 'lucide-react-native/icons/ticket';
import Users from 'lucide-react-native/icons/users';
import VideoOff from 'lucide-react-native/icons/video-off';
import Wallet from 'lucide-react-native/icons/wallet';
import type { ReactElement } from 'react';
import {
  Banner,
  Button,
  ListRow,
  RowGroup,
  Screen,
  ScreenHeader,
  ScreenIntro,
  Section,
  ValueRow,
  type IconSource,
} from '../../ui';
import { useIsOnline, useReplica } from '../../workspace';
import { SyncBanner } from '../sync-status/sync-banner';
import { useDataExport, type ExportPhase } from './use-data-export';

const SPREADSHEETS: readonly { table: TableName; label: string; icon: IconSource }[] = [
  { table: 'students', label: 'Students', icon: Users },
  { table: 'sessions', label: 'Sessions', icon: CalendarDays },
  { table: 'packages', label: 'Packages', icon: Ticket },
  { table: 'payments', label: 'Payments', icon: Wallet },
  { table: 'sessionRecords', label: 'Records', icon: NotebookPen },
  { table: 'messages', label: 'Messages', icon: MessageSquareText },
];

const BUTTON_LABELS: Record<ExportPhase, string> = {
  idle: 'Export and share',
  syncing: 'Syncing your changes…',
  downloading: 'Preparing your file…',
  failed: 'Retry',
};

export function DataExportScreen(): ReactElement {
  const replica = useReplica();
  const isOnline = useIsOnline();
  const { phase, startExport } = useDataExport();
  const isWorking = phase === 'syncing' || phase === 'downloading';
  return (
    <Screen
      header={<ScreenHeader title="Export" />}
      footer={
        <>
          {phase === 'failed' && (
            <Banner
              icon={CircleAlert}
              tone="error"
              title="The export didn't finish."
              message="Check your signal and storage, then retry in a minute."
            />
          )}
          <Button
            label={BUTTON_LABELS[phase]}
            icon={phase === 'idle' ? Share : undefined}
            disabled={!isOnline && phase === 'idle'}
            loading={isWorking}
            onPress={startExport}
          />
        </>
      }
    >
      <SyncBanner offlineMessage="Connect to export your data." />
      <ScreenIntro
        icon={FolderArchive}
        title="Your data in one file"
        message="A ZIP file for your archive or for tax time. It includes your private records."
      />
      <Section title="Spreadsheets for Excel, Numbers or Sheets">
        <RowGroup>
          {SPREADSHEETS.map(({ table, label, icon }) => (
            <ValueRow key={table} icon={icon} label={label} value={replica.countRows(table).toLocaleString('en-US')} />
          ))}
        </RowGroup>
      </Section>
      <RowGroup>
        <ListRow
          icon={FileBraces}
          title="A full copy for other software"
          subtitle="Your whole account as one JSON file"
        />
        <ListRow icon={VideoOff} title="Video files aren't included" subtitle="Save each one from its own screen" />
      </RowGroup>
    </Screen>
  );
}

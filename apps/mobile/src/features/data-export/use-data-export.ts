import { useState } from 'react';
import { useAccount } from '../../account/account-context';
import { useAdapters } from '../../adapters/adapters-context';
import { useSyncEngine } from '../../workspace';

export type ExportPhase = 'idle' | 'syncing' | 'downloading' | 'failed';

export function useDataExport(): { phase: ExportPhase; startExport: () => void } {
  const { client } = useAccount();
  const { fileSharer } = useAdapters();
  const { runSync } = useSyncEngine();
  const [phase, setPhase] = useState<ExportPhase>('idle');

  async function shareExport(): Promise<void> {
    // The server builds the file, so it needs the edits that are still queued on this phone.
    setPhase('syncing');
    await runSync();
    setPhase('downloading');
    const { url, fileName } = await client.sendRequest<{ url: string; fileName: string }>({
      method: 'POST',
      path: '/v1/export-url',
    });
    await fileSharer.shareFile({ uri: url, fileName, mimeType: 'application/zip' });
    setPhase('idle');
  }

  return { phase, startExport: () => void shareExport().catch(() => setPhase('failed')) };
}

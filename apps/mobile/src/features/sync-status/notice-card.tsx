import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { SyncNotice } from '../../sync/mutation';
import { MAX_PREVIEW_CHANGE_COUNT } from '../../sync/mutation-summary';
import { Banner, Button, Card, Text, useOverlays } from '../../ui';
import { useDisplay, useReplica, useSyncEngine } from '../../workspace';
import { ChangePanel } from './change-panel';
import { describeOverwrittenEdit } from './describe-change';
import { MutationContent } from './mutation-content';

export function NoticeCard({ notice }: { notice: SyncNotice }): ReactElement {
  const { dismissNotice } = useSyncEngine();
  const { runAction } = useOverlays();
  const context = { replica: useReplica(), display: useDisplay() };
  return (
    <Card>
      {notice.type === 'reloaded' ? (
        <>
          <Banner icon={Info} tone="info" title="Check your recent work." />
          <Text color="onSurfaceVariant">
            The server was restored from a backup, so your latest changes may be missing. Changes that were waiting on
            this phone were kept.
          </Text>
        </>
      ) : (
        <>
          <Banner icon={Info} tone="info" title="Your newer edit was kept." />
          <MutationContent mutation={notice.mutation} caption="Your edit" />
          <ChangePanel
            caption="It replaced another device's edit"
            changes={notice.overwrittenEdits
              .slice(0, MAX_PREVIEW_CHANGE_COUNT)
              .map((edit) => describeOverwrittenEdit(edit, context))}
            omittedCount={Math.max(0, notice.overwrittenEdits.length - MAX_PREVIEW_CHANGE_COUNT)}
            showsSubjects={notice.mutation.preview.changeCount > 1}
          />
        </>
      )}
      <Button compact variant="neutral" label="Got it" onPress={() => runAction(() => dismissNotice(notice.id))} />
    </Card>
  );
}

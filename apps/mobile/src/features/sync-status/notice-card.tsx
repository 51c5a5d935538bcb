import Info from 'lucide-react-native/icons/info';
import type { ReactElement } from 'react';
import type { SyncNotice } from '../../sync/mutation';
import { Banner, Button, Card, Divider, Text, useOverlays } from '../../ui';
import { useDisplay, useReplica, useSyncEngine } from '../../workspace';
import { describeOverwrittenEdit } from './describe-change';
import { FieldList, MutationContent } from './mutation-content';

export function NoticeCard({ notice }: { notice: SyncNotice }): ReactElement {
  const { dismissNotice } = useSyncEngine();
  const { runAction } = useOverlays();
  const context = { replica: useReplica(), display: useDisplay() };
  return (
    <Card>
      {notice.type === 'reloaded' ? (
        <Banner
          icon={Info}
          tone="info"
          title="The server was restored from a backup."
          message="This phone reloaded your data and kept its unsent changes. Changes that synced after the backup may be missing, so check your recent work."
        />
      ) : (
        <>
          <Banner
            icon={Info}
            tone="info"
            title="Your edit was newer than one from another device, so yours was kept."
          />
          <MutationContent mutation={notice.mutation} />
          <Divider />
          <Text variant="label">It replaced</Text>
          {notice.overwrittenEdits.map((edit) => (
            <FieldList key={edit.id} fields={describeOverwrittenEdit(edit, context)} />
          ))}
        </>
      )}
      <Button compact variant="neutral" label="Got it" onPress={() => runAction(() => dismissNotice(notice.id))} />
    </Card>
  );
}

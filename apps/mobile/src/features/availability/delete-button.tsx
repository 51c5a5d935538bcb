import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { closeScreen, IconButton, useOverlays } from '../../ui';

type DeleteButtonProps = { label: string; form: { reset(): void }; onDelete: () => Promise<void> };

/** Deletes what the editor shows and closes the editor. */
export function DeleteButton({ label, form, onDelete }: DeleteButtonProps): ReactElement {
  const { runAction } = useOverlays();

  async function deleteAndClose(): Promise<void> {
    // A changed form would ask whether to discard the changes to a deleted row.
    form.reset();
    await onDelete();
    closeScreen();
  }

  return <IconButton icon={Trash} label={label} onPress={() => runAction(deleteAndClose)} />;
}

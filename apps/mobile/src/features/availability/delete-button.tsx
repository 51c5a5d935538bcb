import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactElement } from 'react';
import { closeScreen, IconButton, useOverlays } from '../../ui';

type DeleteButtonProps = { label: string; form: { reset(): void }; onDelete: () => Promise<void> };

/** Deletes what the editor shows and closes the editor. */
export function DeleteButton({ label, form, onDelete }: DeleteButtonProps): ReactElement {
  const { runAction } = useOverlays();
  // A second tap would fail on the deleted row, and its error would replace the snackbar with Undo.
  const hasStartedRef = useRef(false);

  async function deleteAndClose(): Promise<void> {
    if (hasStartedRef.current) return;
    hasStartedRef.current = true;
    // A changed form would ask whether to discard the changes to a deleted row.
    form.reset();
    try {
      await onDelete();
    } catch (error) {
      hasStartedRef.current = false;
      throw error;
    }
    closeScreen();
  }

  return <IconButton icon={Trash} label={label} onPress={() => runAction(deleteAndClose)} />;
}

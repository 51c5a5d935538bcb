import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useOverlays, type ConfirmationRequest } from '../ui';

export const DISCARD_CONFIRMATION: ConfirmationRequest = {
  title: 'Discard changes?',
  message: "What you entered here hasn't been saved.",
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Decides what happens to unsaved changes, and calls `leaveScreen` when the screen may close. */
export type CloseWithChangesHandler = (leaveScreen: () => void) => void;

/** Asks before the screen closes by its button, Android's back button or the iOS back swipe. */
export function useDiscardPrompt(hasChanges: boolean, onCloseWithChanges?: CloseWithChangesHandler): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();

  async function confirmDiscard(leaveScreen: () => void): Promise<void> {
    if (await requestConfirmation(DISCARD_CONFIRMATION)) leaveScreen();
  }

  const handleClose = onCloseWithChanges ?? confirmDiscard;
  usePreventRemove(hasChanges, ({ data }) => void handleClose(() => navigation.dispatch(data.action)));
}

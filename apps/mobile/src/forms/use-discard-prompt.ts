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

/** Asks before the screen closes by its button, Android's back button or the iOS back swipe. */
export function useDiscardPrompt(hasChanges: boolean): void {
  const navigation = useNavigation();
  const { requestConfirmation } = useOverlays();
  usePreventRemove(hasChanges, ({ data }) => {
    void requestConfirmation(DISCARD_CONFIRMATION).then((isConfirmed) => {
      if (isConfirmed) navigation.dispatch(data.action);
    });
  });
}

import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal } from 'react-native-paper';
import { Button } from './button';
import { Column } from './layout';
import { OverlayContext, type ConfirmationRequest, type SnackbarRequest } from './overlay-context';
import { Sheet } from './sheet';
import { Snackbar } from './snackbar';
import { Text } from './text';

type OpenConfirmation = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };
type OverlayHostProps = { children: ReactNode; getErrorMessage: (error: unknown) => string };

/** Draws sheets, confirmations and snackbars above its children. A sheet sees only the contexts above this host. */
export function OverlayHost({ children, getErrorMessage }: OverlayHostProps): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarRequest | null>(null);
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const [modalCount, setModalCount] = useState(0);

  const overlays = useMemo(() => {
    async function runAction(action: () => unknown): Promise<void> {
      try {
        await action();
      } catch (error) {
        showSnackbar({ message: getErrorMessage(error), action: { label: 'Retry', onPress: action } });
      }
    }
    function showSnackbar(request: SnackbarRequest): void {
      setSnackbar(request);
      AccessibilityInfo.announceForAccessibility(request.message);
    }
    function requestConfirmation(request: ConfirmationRequest): Promise<boolean> {
      return new Promise((resolve) => setConfirmation({ ...request, resolve }));
    }
    function registerModal(): () => void {
      setSnackbar(null);
      setModalCount((count) => count + 1);
      return () => setModalCount((count) => count - 1);
    }
    return {
      showSnackbar,
      requestConfirmation,
      registerModal,
      runAction: (action: () => unknown) => void runAction(action),
    };
  }, [getErrorMessage]);

  function closeConfirmation(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <OverlayContext value={overlays}>
      <Portal.Host>
        <Column grow collapsable={false} aria-hidden={modalCount > 0}>
          {children}
        </Column>
        {confirmation && (
          <Sheet title={confirmation.title} onClose={() => closeConfirmation(false)}>
            <Text color="onSurfaceVariant">{confirmation.message}</Text>
            <Column gap="sm">
              <Button
                label={confirmation.confirmLabel}
                variant={confirmation.isDestructive ? 'destructive' : 'primary'}
                onPress={() => closeConfirmation(true)}
              />
              <Button
                label={confirmation.cancelLabel ?? 'Cancel'}
                variant="neutral"
                onPress={() => closeConfirmation(false)}
              />
            </Column>
          </Sheet>
        )}
      </Portal.Host>
      {snackbar && <Snackbar request={snackbar} runAction={overlays.runAction} onDismiss={() => setSnackbar(null)} />}
    </OverlayContext>
  );
}

import { useCallback, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { Portal, ThemeProvider } from 'react-native-paper';
import { ConfirmationSheet } from './confirmation-sheet';
import { Column } from './layout';
import { OverlayContext, type ConfirmationRequest, type SnackbarRequest } from './overlay-context';
import { Snackbar } from './snackbar';
import { SnackbarInsetContext } from './snackbar-inset';
import { useAppTheme, type AppTheme } from './theme';

type OpenConfirmation = ConfirmationRequest & { resolve: (isConfirmed: boolean) => void };
type OverlayHostProps = { children: ReactNode; getErrorMessage: (error: unknown) => string };

/** Draws sheets, confirmations and snackbars above its children. A sheet sees only the contexts above this host. */
export function OverlayHost({ children, getErrorMessage }: OverlayHostProps): ReactElement {
  const [snackbar, setSnackbar] = useState<SnackbarRequest | null>(null);
  const [confirmation, setConfirmation] = useState<OpenConfirmation | null>(null);
  const [overlayTheme, setOverlayTheme] = useState<AppTheme>();
  const systemTheme = useAppTheme();
  const [modalCount, setModalCount] = useState(0);
  const [snackbarInsets, setSnackbarInsets] = useState<readonly { height: number }[]>([]);

  const registerSnackbarInset = useCallback((height: number) => {
    const inset = { height };
    setSnackbarInsets((insets) => [...insets, inset]);
    return () => setSnackbarInsets((insets) => insets.filter((otherInset) => otherInset !== inset));
  }, []);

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
      return new Promise((resolve) =>
        setConfirmation((replacedConfirmation) => {
          replacedConfirmation?.resolve(false);
          return { ...request, resolve };
        }),
      );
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
      setOverlayTheme,
      runAction: (action: () => unknown) => void runAction(action),
    };
  }, [getErrorMessage]);

  function closeConfirmation(isConfirmed: boolean): void {
    setConfirmation(null);
    confirmation?.resolve(isConfirmed);
  }

  return (
    <OverlayContext value={overlays}>
      <SnackbarInsetContext value={registerSnackbarInset}>
        <Portal.Host>
          <Column grow collapsable={false} aria-hidden={modalCount > 0}>
            {children}
          </Column>
          {confirmation && (
            <ThemeProvider theme={overlayTheme ?? systemTheme}>
              <ConfirmationSheet request={confirmation} onAnswer={closeConfirmation} />
            </ThemeProvider>
          )}
        </Portal.Host>
      </SnackbarInsetContext>
      {snackbar && (
        <ThemeProvider theme={overlayTheme ?? systemTheme}>
          <Snackbar
            request={snackbar}
            bottomInset={Math.max(0, ...snackbarInsets.map(({ height }) => height))}
            runAction={overlays.runAction}
            onDismiss={() => setSnackbar(null)}
          />
        </ThemeProvider>
      )}
    </OverlayContext>
  );
}

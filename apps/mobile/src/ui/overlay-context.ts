import { createRequiredContext } from '../react/create-required-context';
import type { AppTheme } from './theme';

export type SnackbarRequest = { message: string; action?: { label: string; onPress: () => unknown } };

export type ConfirmationRequest = {
  title: string;
  /** Names what is lost or what happens next. */
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};

type Overlays = {
  /** A rejection from `action.onPress` is shown as an error. */
  showSnackbar: (request: SnackbarRequest) => void;
  requestConfirmation: (request: ConfirmationRequest) => Promise<boolean>;
  /** Runs the handler of a tap. When it rejects, a snackbar shows the reason and offers Retry. */
  runAction: (action: () => unknown) => void;
  /** Hides the screen from screen readers until the returned function is called. */
  registerModal: () => () => void;
  /** Sets the theme of confirmations. Undefined restores the system's theme. */
  setOverlayTheme: (theme: AppTheme | undefined) => void;
};

export const [OverlayContext, useOverlays] = createRequiredContext<Overlays>('OverlayContext');

import { useFocusEffect } from 'expo-router';
import { createContext, useCallback, useContext } from 'react';

/** Keeps snackbars `height` above the bottom of the window until the returned function is called. */
type RegisterInset = (height: number) => () => void;

/** Null on the screens outside an `OverlayHost`, which show no snackbar. */
export const SnackbarInsetContext = createContext<RegisterInset | null>(null);

/** Keeps snackbars above the bottom controls of the focused screen. `height` includes the bottom safe area. */
export function SnackbarInset({ height }: { height: number }): null {
  const registerInset = useContext(SnackbarInsetContext);
  useFocusEffect(useCallback(() => registerInset?.(height), [registerInset, height]));
  return null;
}

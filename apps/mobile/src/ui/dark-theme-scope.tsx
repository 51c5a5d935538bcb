import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { ThemeProvider } from 'react-native-paper';
import { useOverlays } from './overlay-context';
import { DARK_THEME } from './theme';

/** Makes a screen and its sheets dark in either system theme. */
export function DarkThemeScope({ children }: { children: ReactNode }): ReactElement {
  const isFocused = useIsFocused();
  const { setOverlayTheme } = useOverlays();
  useEffect(() => {
    if (!isFocused) return;
    setOverlayTheme(DARK_THEME);
    return () => setOverlayTheme(undefined);
  }, [isFocused, setOverlayTheme]);

  return (
    <ThemeProvider theme={DARK_THEME}>
      {isFocused && <StatusBar style="light" />}
      {children}
    </ThemeProvider>
  );
}

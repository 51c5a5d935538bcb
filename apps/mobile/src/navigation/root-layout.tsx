import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useMemo, type ReactElement } from 'react';
import { useStore } from 'zustand';
import { useAccountManager } from '../account/account-context';
import { useAppTheme } from '../ui';

/** Only the route group that matches the account's status exists, so a link cannot open any other screen. */
export function RootLayout(): ReactElement {
  const status = useStore(useAccountManager().authStore, (state) => state.account?.professional.status);
  const { dark, colors } = useAppTheme();
  const navigationTheme = useMemo(() => {
    const baseTheme = dark ? DarkTheme : DefaultTheme;
    return { ...baseTheme, colors: { ...baseTheme.colors, background: colors.background } };
  }, [dark, colors]);
  useEffect(() => hideSplashScreen(), []);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style="auto" />
      <Stack screenOptions={{ headerShown: false, animation: 'fade' }}>
        <Stack.Protected guard={status === 'approved'}>
          <Stack.Screen name="(workspace)" />
        </Stack.Protected>
        <Stack.Protected guard={status !== undefined && status !== 'approved'}>
          <Stack.Screen name="approval" />
        </Stack.Protected>
        <Stack.Protected guard={status === undefined}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
    </ThemeProvider>
  );
}

import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { useEffect, useState, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { PaperProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import { AccountManagerContext } from '../account/account-context';
import { AccountManager } from '../account/account-manager';
import { eraseCachedFiles } from '../account/erase-cached-files';
import type { Adapters } from '../adapters/adapters';
import { AdaptersContext } from '../adapters/adapters-context';
import { MUTATION_DEFINITIONS } from '../features/mutation-definitions';
import { useForegroundEffect } from '../react/use-foreground-effect';
import { DARK_THEME, LIGHT_THEME } from '../ui';

type AppRootProps = {
  adapters: Adapters;
  routeContext: ComponentProps<typeof ExpoRoot>['context'];
  /** Defaults to the link that opened the app. */
  initialPath?: string;
};

export function AppRoot({ adapters, routeContext, initialPath }: AppRootProps): ReactElement | null {
  const [areFontsLoaded, fontError] = useFonts({ Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold });
  const accountManager = useRunningAccountManager(adapters);
  const isRestoring = useStore(accountManager.authStore, (state) => state.isRestoring);

  if (isRestoring || (!areFontsLoaded && !fontError)) return null;
  return (
    <GestureHandlerRootView>
      <AdaptersContext value={adapters}>
        <AccountManagerContext value={accountManager}>
          <KeyboardProvider>
            <SystemThemeProvider>
              <ExpoRoot context={routeContext} location={initialPath} />
            </SystemThemeProvider>
          </KeyboardProvider>
        </AccountManagerContext>
      </AdaptersContext>
    </GestureHandlerRootView>
  );
}

/** Holds the theme outside `AppRoot`, because rendering `ExpoRoot` again remounts every screen. */
function SystemThemeProvider({ children }: { children: ReactNode }): ReactElement {
  return <PaperProvider theme={useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME}>{children}</PaperProvider>;
}

/** Restores the account, and checks it with the server at launch, on reconnecting and in the foreground. */
function useRunningAccountManager(adapters: Adapters): AccountManager {
  const [accountManager] = useState(
    () => new AccountManager(adapters, MUTATION_DEFINITIONS, () => eraseCachedFiles(adapters)),
  );
  useForegroundEffect(() => void accountManager.checkWithServer());
  useEffect(() => {
    void accountManager.restoreAccount().then(() => accountManager.checkWithServer());
    const unsubscribe = adapters.network.subscribeToConnection((isConnected) => {
      if (isConnected) void accountManager.checkWithServer();
    });
    return () => {
      unsubscribe();
      void accountManager.closeAccount();
    };
  }, [accountManager, adapters]);
  return accountManager;
}

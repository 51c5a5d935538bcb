import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, type ReactElement } from 'react';
import { Button, EmptyState, Screen } from '../ui';

export function ErrorScreen({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(() => hideSplashScreen(), []);
  return (
    <Screen footer={<Button label="Try again" onPress={() => void retry()} />}>
      <EmptyState
        icon={TriangleAlert}
        tone="error"
        title="Something went wrong"
        message="Everything you saved is still here."
      />
    </Screen>
  );
}

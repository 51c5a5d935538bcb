import type { ComponentType } from 'react';
import type { Adapters } from './adapters/adapters';
import { AppRoot } from './navigation/app-root';

export function createApp(adapters: Adapters): ComponentType {
  return function App() {
    return <AppRoot adapters={adapters} routeContext={require.context('./app')} />;
  };
}

import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters-context';

/** The device's connection state, for screens that also open without a sync engine. */
export function useIsConnected(): boolean {
  const { network } = useAdapters();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => network.subscribeToConnection(setIsConnected), [network]);
  return isConnected;
}

import { MS_PER_MINUTE, type Instant } from '@tutor/domain';
import { useEffect, useState } from 'react';
import { useAdapters } from '../adapters/adapters-context';
import { useForegroundEffect } from '../react/use-foreground-effect';

/** The current instant, updated every minute and on returning to the foreground. */
export function useMinuteClock(): Instant {
  const { clock } = useAdapters();
  const [now, setNow] = useState(() => clock.getNow());
  useForegroundEffect(() => setNow(clock.getNow()));
  useEffect(() => {
    const timer = setTimeout(() => setNow(clock.getNow()), MS_PER_MINUTE - (Date.parse(now) % MS_PER_MINUTE));
    return () => clearTimeout(timer);
  }, [clock, now]);
  return now;
}

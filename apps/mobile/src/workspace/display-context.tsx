import { getLocalDate, type DisplayContext, type Instant } from '@tutor/domain';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useAccount } from '../account/account-context';
import { useAdapters } from '../adapters/adapters-context';
import { createRequiredContext } from '../react/create-required-context';
import { useMinuteClock } from './use-minute-clock';

/** The profile's zone and today's date in it, with the device's clock format and first weekday. */
export type Display = DisplayContext & { firstWeekday: number };

const [DisplayValueContext, useDisplay] = createRequiredContext<Display>('DisplayContext');
/** `useNow` changes every minute; `useDisplay` only at midnight. */
const [NowContext, useNow] = createRequiredContext<Instant>('NowContext');
export { useDisplay, useNow };

export function DisplayProvider({ children }: { children: ReactNode }): ReactElement {
  const { timeZone } = useAccount();
  const { uses24HourClock, firstWeekday } = useAdapters().device.getRegionalSettings();
  const now = useMinuteClock();
  const today = getLocalDate(now, timeZone);
  const display = useMemo(
    () => ({ timeZone, today, uses24HourClock, firstWeekday }),
    [timeZone, today, uses24HourClock, firstWeekday],
  );
  return (
    <DisplayValueContext value={display}>
      <NowContext value={now}>{children}</NowContext>
    </DisplayValueContext>
  );
}

import { hasUsableCredit, type Session } from '@tutor/domain';
import type { ReactElement } from 'react';
import { RowGroup, SwitchRow } from '../../../ui';
import { useDisplay, useReplica } from '../../../workspace';

type CreditSwitchProps = { session: Session; subtitle: string; value: boolean; onChange: (value: boolean) => void };

/** Renders nothing when the session neither holds a credit nor can take one. */
export function CreditSwitch({ session, ...switchProps }: CreditSwitchProps): ReactElement | null {
  const sessionPackage = useReplica().findRow('packages', session.packageId);
  const { timeZone } = useDisplay();
  if (!session.creditUsed && !hasUsableCredit(sessionPackage, session, timeZone)) return null;
  return (
    <RowGroup>
      <SwitchRow {...switchProps} title="Charge a credit" />
    </RowGroup>
  );
}

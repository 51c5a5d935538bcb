import {
  formatCount,
  formatMonthDay,
  getLocalDate,
  type CoverageTerms,
  type DisplayContext,
  type Session,
} from '@tutor/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { RowGroup, SwitchRow } from '../../ui';
import { useDisplay } from '../../workspace';
import { coverageSchema, type PackageFormControl } from './package-schema';

type MoveSessionsFieldProps = { control: PackageFormControl; listMovableSessions: (terms: CoverageTerms) => Session[] };

/** Stays visible, disabled, while the entered terms cover no session, so the fields below it do not shift. */
export function MoveSessionsField({ control, listMovableSessions }: MoveSessionsFieldProps): ReactElement {
  const display = useDisplay();
  const { field } = useController({ control, name: 'shouldMoveSessions' });
  const terms = v.safeParse(coverageSchema, useWatch({ control }));
  const sessions = terms.success ? listMovableSessions(terms.output) : [];
  const hasSessions = sessions.length > 0;
  return (
    <RowGroup>
      <SwitchRow
        {...describeMove(sessions, display)}
        disabled={!hasSessions}
        value={field.value && hasSessions}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

function describeMove(
  sessions: readonly Session[],
  { timeZone, today }: DisplayContext,
): { title: string; subtitle: string } {
  const [firstSession] = sessions;
  if (!firstSession) return { title: 'Move upcoming sessions here', subtitle: 'None fits this package.' };
  const dateText = formatMonthDay(getLocalDate(firstSession.startsAt, timeZone), today);
  return {
    title: `Move ${formatCount(sessions.length, 'upcoming session')} here`,
    subtitle:
      sessions.length === 1 ? `On ${dateText}. No package covers it.` : `From ${dateText}. No package covers them.`,
  };
}

import { formatCount, formatMonthDay, getLocalDate, type CoverageTerms, type Session } from '@tutor/domain';
import type { ReactElement } from 'react';
import { useController, useWatch } from 'react-hook-form';
import * as v from 'valibot';
import { RowGroup, SwitchRow } from '../../ui';
import { useDisplay } from '../../workspace';
import { coverageSchema, type PackageFormControl } from './package-schema';

type MoveSessionsFieldProps = {
  control: PackageFormControl;
  listMovableSessions: (studentId: string, terms: CoverageTerms) => Session[];
};

/** Renders nothing while the entered terms cover no session that lacks a credit. */
export function MoveSessionsField({ control, listMovableSessions }: MoveSessionsFieldProps): ReactElement | null {
  const { timeZone, today } = useDisplay();
  const { field } = useController({ control, name: 'shouldMoveSessions' });
  const values = useWatch({ control });
  const terms = v.safeParse(coverageSchema, values);
  const sessions = values.studentId && terms.success ? listMovableSessions(values.studentId, terms.output) : [];
  const [firstSession] = sessions;
  if (!firstSession) return null;

  const dateText = formatMonthDay(getLocalDate(firstSession.startsAt, timeZone), today);
  return (
    <RowGroup>
      <SwitchRow
        title={`Move ${formatCount(sessions.length, 'upcoming session')} here`}
        subtitle={
          sessions.length === 1
            ? `On ${dateText}. No other package covers it.`
            : `From ${dateText}. No other package covers them.`
        }
        value={field.value}
        onChange={field.onChange}
      />
    </RowGroup>
  );
}

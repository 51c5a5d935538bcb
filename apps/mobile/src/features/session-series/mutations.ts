import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';
import { listSessionsNearTimings } from '../sessions/selectors';

/** `repeat` stays on the phone, so the editor can show the rule of a rejected series. */
type CreateSeriesMutationInput = domain.CreateSeriesInput & { repeat: domain.RepeatRule };

export const createSeriesMutation: MutationDefinition<CreateSeriesMutationInput> = {
  type: 'series.create',
  alternativeType: 'session.create',
  label: 'New recurring sessions',
  getRequest: ({ repeat, ...body }) => ({ method: 'POST', path: '/v1/session-series', body }),
  getChanges({ repeat, ...input }, { replica }) {
    const timings = input.occurrences.map(({ startsAt }) => ({ startsAt, durationMin: input.durationMin }));
    return domain.createSeries({
      input,
      sessionPackage: replica.findRow('packages', input.packageId),
      nearbySessions: listSessionsNearTimings(replica, timings),
    });
  },
  getEditorPath: () => '/sessions/new',
};

/** `sessionId` is the session in whose editor the user made the change. */
type UpdateSeriesMutationInput = domain.UpdateSeriesInput & { seriesId: string; sessionId: string };

export const updateSeriesMutation: MutationDefinition<UpdateSeriesMutationInput> = {
  type: 'series.update',
  label: 'Recurring sessions edit',
  getRequest: ({ seriesId, sessionId, ...body }) => ({ method: 'PATCH', path: `/v1/session-series/${seriesId}`, body }),
  getChanges(input, { replica }) {
    const sessions = input.occurrences.map(({ id }) => replica.getRow('sessions', id));
    const nextSessions = sessions.map((session) => domain.mergeSeriesInput(session, input));
    return domain.updateSeries({
      sessions,
      input,
      nextPackage: replica.findRow('packages', input.packageId),
      nearbySessions: listSessionsNearTimings(replica, nextSessions),
    });
  },
  getEditorPath: ({ sessionId }) => `/sessions/${sessionId}/edit`,
};

export const seriesMutations: MutationDefinition<unknown>[] = [createSeriesMutation, updateSeriesMutation];

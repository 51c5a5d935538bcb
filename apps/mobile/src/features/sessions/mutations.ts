import * as domain from '@tutor/domain';
import type { MutationDefinition } from '../../sync/mutation';
import { listNearbySessions, listSessionsNearTimings } from './selectors';

export const createSessionMutation: MutationDefinition<domain.CreateSessionInput> = {
  type: 'session.create',
  alternativeType: 'series.create',
  label: 'New session',
  getRequest: (input) => ({ method: 'POST', path: '/v1/sessions', body: input }),
  getChanges: (input, { replica }) =>
    domain.createSession({
      input,
      sessionPackage: replica.findRow('packages', input.packageId),
      nearbySessions: listNearbySessions(replica, input),
    }),
  getEditorPath: () => '/sessions/new',
};

export const updateSessionMutation: MutationDefinition<domain.UpdateSessionInput & { id: string }> = {
  type: 'session.update',
  label: 'Session edit',
  getRequest: ({ id, ...body }) => ({ method: 'PATCH', path: `/v1/sessions/${id}`, body }),
  getChanges({ id, ...input }, { replica, timeZone }) {
    const session = replica.getRow('sessions', id);
    const nextSession = domain.mergeSessionInput(session, input);
    return domain.updateSession({
      session,
      input,
      previousPackage: replica.findRow('packages', session.packageId),
      nextPackage: replica.findRow('packages', nextSession.packageId),
      nearbySessions: listNearbySessions(replica, nextSession),
      timeZone,
    });
  },
  getEditorPath: ({ id }) => `/sessions/${id}/edit`,
};

const STATUS_ACTIONS: Record<domain.SessionStatus, string> = {
  scheduled: 'reopen',
  completed: 'complete',
  no_show: 'no-show',
  cancelled: 'cancel',
};

export const setSessionStatusMutation: MutationDefinition<domain.SessionStatusInput & { id: string }> = {
  type: 'session.setStatus',
  label: 'Session status',
  getRequest: ({ id, status, ...body }) => ({
    method: 'POST',
    path: `/v1/sessions/${id}/${STATUS_ACTIONS[status]}`,
    body,
  }),
  getChanges(input, { replica, timeZone }) {
    const session = replica.getRow('sessions', input.id);
    return domain.setSessionStatus({
      session,
      input,
      student: replica.getRow('students', session.studentId),
      sessionPackage: replica.findRow('packages', session.packageId),
      nearbySessions: listNearbySessions(replica, session),
      timeZone,
    });
  },
};

export const cancelSessionsMutation: MutationDefinition<domain.CancelSessionsInput> = {
  type: 'session.cancelMany',
  label: 'Cancelled sessions',
  getRequest: (input) => ({ method: 'POST', path: '/v1/sessions/cancel', body: input }),
  getChanges: ({ sessionIds, reason }, { replica }) =>
    domain.cancelSessions({ sessions: sessionIds.map((id) => replica.getRow('sessions', id)), reason }),
};

export const reopenSessionsMutation: MutationDefinition<domain.ReopenSessionsInput> = {
  type: 'session.reopenMany',
  label: 'Restored sessions',
  getRequest: (input) => ({ method: 'POST', path: '/v1/sessions/reopen', body: input }),
  getChanges({ sessionIds, confirmedOverlapIds }, { replica }) {
    const sessions = sessionIds.map((id) => replica.getRow('sessions', id));
    const nearbySessions = listSessionsNearTimings(replica, sessions);
    return domain.reopenSessions({ sessions, nearbySessions, confirmedOverlapIds });
  },
};

export const sessionMutations: MutationDefinition<unknown>[] = [
  createSessionMutation,
  updateSessionMutation,
  setSessionStatusMutation,
  cancelSessionsMutation,
  reopenSessionsMutation,
];

import { randomUUID } from 'node:crypto';
import { addMinutes, DomainError } from '@tutor/domain';
import fc from 'fast-check';
import { createPackage } from '../../../server/test/factories';
import { TEST_NOW } from '../../../server/test/fake-clock';
import { createPackageMutation } from '../../src/features/session-packages/mutations';
import {
  createSessionMutation,
  setSessionStatusMutation,
  updateSessionMutation,
} from '../../src/features/sessions/mutations';
import { createStudentMutation, updateStudentMutation } from '../../src/features/students/mutations';
import { startHeadlessPhone } from './headless-phone';

const PACKAGE_TERMS = {
  name: 'Pack',
  totalSessions: 2,
  startsOn: '2027-01-01',
  validityDays: 90,
  price: '90.00',
  currency: 'USD',
};
const STATUS_INPUTS = [
  { status: 'completed' },
  { status: 'completed' },
  { status: 'no_show' },
  { status: 'no_show', consumeCredit: false },
  { status: 'cancelled', reason: 'Rain' },
  { status: 'cancelled', reason: 'Late notice', consumeCredit: true },
  { status: 'scheduled' },
];

const NETWORK_BEHAVIOURS = {
  deliver: (sendRequest) => sendRequest(),
  dropRequest: () => Promise.reject(new Error('Request lost')),
  dropResponse: (sendRequest) => sendRequest().then(() => Promise.reject(new Error('Response lost'))),
  duplicateRequest: async (sendRequest) => (await Promise.all([sendRequest(), sendRequest()]))[1],
};

const selectItem = (items, choice) => items[choice % items.length];
const selectRow = (phone, table, choice) => selectItem(phone.listRows(table), choice);
// Starts are 30 minutes apart and sessions last 60, so the two phones often book overlaps.
const selectStart = (choice) => addMinutes(TEST_NOW, (choice % 60) * 30);

/** Each returns the mutation and input of one edit. `first` and `second` are random integers. */
const EDITS = {
  createStudent: (_phone, first) => [createStudentMutation, { id: randomUUID(), name: `Student ${first}` }],
  updateStudent: (phone, first, second) => [
    updateStudentMutation,
    { id: selectRow(phone, 'students', first).id, notes: `Note ${second}` },
  ],
  createPackage: (phone, first) => [
    createPackageMutation,
    { ...PACKAGE_TERMS, id: randomUUID(), studentId: selectRow(phone, 'students', first).id },
  ],
  createSession(phone, first, second) {
    const { id: packageId, studentId } = selectRow(phone, 'packages', first);
    return [
      createSessionMutation,
      { id: randomUUID(), studentId, packageId, startsAt: selectStart(second), durationMin: 60, type: 'Lesson' },
    ];
  },
  moveSession: (phone, first, second) => [
    updateSessionMutation,
    { id: selectRow(phone, 'sessions', first)?.id, startsAt: selectStart(second) },
  ],
  relinkSession(phone, first, second) {
    const { id: packageId, studentId } = selectRow(phone, 'packages', second);
    return [updateSessionMutation, { id: selectRow(phone, 'sessions', first)?.id, studentId, packageId }];
  },
  setStatus: (phone, first, second) => [
    setSessionStatusMutation,
    { id: selectRow(phone, 'sessions', first)?.id, ...selectItem(STATUS_INPUTS, second) },
  ],
};

const EVENTS = {
  sync: (phone) => phone.attemptSync(),
  restart: (phone) => phone.restartApp(),
  setConnection: (phone, choice) => phone.network.setConnected(choice % 2 === 0),
  skewClock: (phone, choice) => phone.clock.setNow(addMinutes(TEST_NOW, (choice % 600) - 400)),
  setNetworkFaults(phone, choice) {
    const behaviours = fc.sample(fc.constantFrom(...Object.values(NETWORK_BEHAVIOURS)), { seed: choice, numRuns: 6 });
    phone.network.interceptRequest = (sendRequest) => (behaviours.pop() ?? NETWORK_BEHAVIOURS.deliver)(sendRequest);
  },
  setStorageFaults(phone, choice) {
    const failures = fc.sample(fc.boolean(), { seed: choice, numRuns: 6 });
    phone.storage.shouldFailWrite = () => failures.pop();
  },
  retryRejected: (phone, choice) =>
    phone.getEngine().retryMutation(selectItem(phone.getQueueState().rejectedMutations, choice)?.mutation.id),
};

const OPERATION_NAMES = [
  ...Object.keys(EDITS),
  ...Object.keys(EVENTS),
  'createSession',
  'setStatus',
  'setStatus',
  'sync',
  'sync',
];

export function createOperationsArbitrary(operationCount) {
  const operation = fc.record({
    name: fc.constantFrom(...OPERATION_NAMES),
    phoneIndex: fc.nat(1),
    first: fc.nat(10_000),
    second: fc.nat(10_000),
  });
  return fc.array(operation, { minLength: operationCount, maxLength: operationCount });
}

/** Runs one operation. Returns the ids of the queue entries that it saved. */
async function runOperation(phone, { name, first, second }) {
  const generatedIds = [];
  phone.device.generateId = () => generatedIds[generatedIds.push(randomUUID()) - 1];
  try {
    await (EDITS[name] ? phone.enqueueMutation(...EDITS[name](phone, first, second)) : EVENTS[name](phone, first));
    return generatedIds;
  } catch (error) {
    // The user sees either error in the form, so the edit does not count as saved.
    if (error instanceof DomainError || error.message === 'Storage write failed') return [];
    throw error;
  }
}

/** Runs `operations` on two phones of one account, removes the faults, lets both sync, and returns their state. */
export async function runSimulation(client, operations) {
  await createPackage(client, { totalSessions: 3 });
  const phones = [await startHeadlessPhone(client), await startHeadlessPhone(client)];
  try {
    const savedMutationIds = [];
    for (const operation of operations)
      savedMutationIds.push(...(await runOperation(phones[operation.phoneIndex], operation)));

    for (const phone of [...phones, ...phones]) {
      phone.storage.shouldFailWrite = () => false;
      phone.network.interceptRequest = NETWORK_BEHAVIOURS.deliver;
      phone.network.setConnected(true);
      await phone.getEngine().runSync();
    }
    return { savedMutationIds, phoneStates: await Promise.all(phones.map(readStoredState)) };
  } finally {
    await Promise.all(phones.map((phone) => phone.stopApp()));
  }
}

/** Restarts offline first, so the result is what the phone has on disk. */
async function readStoredState(phone) {
  phone.network.setConnected(false);
  await phone.restartApp();
  return { rows: ['students', 'packages', 'sessions'].flatMap(phone.listRows), queueState: phone.getQueueState() };
}

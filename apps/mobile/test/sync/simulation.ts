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
import { deliverRequest, dropRequest, dropResponse, duplicateRequest } from './network-behaviours';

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

const NETWORK_BEHAVIOURS = [deliverRequest, dropRequest, dropResponse, duplicateRequest];

const selectItem = (items, choice) => items[choice % items.length];
const selectRow = (phone, table, choice) => selectItem(phone.listRows(table), choice);
// Starts are 30 minutes apart and sessions last 60, so the two phones often book overlaps.
const selectStart = (choice) => addMinutes(TEST_NOW, (choice % 60) * 30);

/** Each returns the mutation and input of one edit. `firstChoice` and `secondChoice` are random integers. */
const EDITS = {
  createStudent: (_phone, firstChoice) => [createStudentMutation, { id: randomUUID(), name: `Student ${firstChoice}` }],
  updateStudent: (phone, firstChoice, secondChoice) => [
    updateStudentMutation,
    { id: selectRow(phone, 'students', firstChoice).id, notes: `Note ${secondChoice}` },
  ],
  createPackage: (phone, firstChoice) => [
    createPackageMutation,
    { ...PACKAGE_TERMS, id: randomUUID(), studentId: selectRow(phone, 'students', firstChoice).id },
  ],
  createSession(phone, firstChoice, secondChoice) {
    const { id: packageId, studentId } = selectRow(phone, 'packages', firstChoice);
    return [
      createSessionMutation,
      { id: randomUUID(), studentId, packageId, startsAt: selectStart(secondChoice), durationMin: 60, type: 'Lesson' },
    ];
  },
  moveSession: (phone, firstChoice, secondChoice) => [
    updateSessionMutation,
    { id: selectRow(phone, 'sessions', firstChoice)?.id, startsAt: selectStart(secondChoice) },
  ],
  relinkSession(phone, firstChoice, secondChoice) {
    const { id: packageId, studentId } = selectRow(phone, 'packages', secondChoice);
    return [updateSessionMutation, { id: selectRow(phone, 'sessions', firstChoice)?.id, studentId, packageId }];
  },
  setStatus: (phone, firstChoice, secondChoice) => [
    setSessionStatusMutation,
    { id: selectRow(phone, 'sessions', firstChoice)?.id, ...selectItem(STATUS_INPUTS, secondChoice) },
  ],
};

const EVENTS = {
  sync: (phone) => phone.attemptSync(),
  restart: (phone) => phone.restartApp(),
  setConnection: (phone, choice) => phone.network.setConnected(choice % 2 === 0),
  skewClock: (phone, choice) => phone.clock.setNow(addMinutes(TEST_NOW, (choice % 600) - 400)),
  setNetworkFaults(phone, choice) {
    const behaviours = fc.sample(fc.constantFrom(...NETWORK_BEHAVIOURS), { seed: choice, numRuns: 6 });
    phone.network.interceptRequest = (sendRequest) => (behaviours.pop() ?? deliverRequest)(sendRequest);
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
    firstChoice: fc.nat(10_000),
    secondChoice: fc.nat(10_000),
  });
  return fc.array(operation, { minLength: operationCount, maxLength: operationCount });
}

/** Runs one operation. Returns the ids of the queue entries that it saved. */
async function runOperation(phone, { name, firstChoice, secondChoice }) {
  const generatedIds = [];
  phone.device.generateId = () => {
    generatedIds.push(randomUUID());
    return generatedIds.at(-1);
  };
  try {
    await (EDITS[name]
      ? phone.enqueueMutation(...EDITS[name](phone, firstChoice, secondChoice))
      : EVENTS[name](phone, firstChoice));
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
      phone.network.interceptRequest = deliverRequest;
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

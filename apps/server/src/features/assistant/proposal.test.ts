import { askAssistant } from '../../../test/assistant-requests';
import { createExceptionRange, createSlot } from '../../../test/availability-factories';
import { createSession, createStudent, fetchRows } from '../../../test/factories';
import { setUpTestServer } from '../../../test/set-up-test-server';

const server = setUpTestServer();

const TIME_REQUEST = { content: 'Find an hour on Thursday afternoon' };

describe('a request for times', () => {
  test("returns the starts inside the hours that avoid sessions and time off, in the professional's zone", async () => {
    const client = await server.createClient({ timezone: 'America/New_York' });
    await createSlot(client, { weekday: 4, startTime: '09:00', endTime: '16:30' });
    await createExceptionRange(client, {
      startDate: '2027-01-14',
      allDay: false,
      startTime: '12:00',
      endTime: '13:30',
    });
    await createSession(client, { startsAt: '2027-01-14T14:00:00-05:00' });

    const response = await askAssistant(client, TIME_REQUEST);

    expect(response.body.assistantTurn.proposal).toEqual({
      dates: ['2027-01-14'],
      timeOfDay: 'afternoon',
      durationMin: 60,
      freeStarts: ['2027-01-14T20:00:00.000Z', '2027-01-14T20:30:00.000Z'],
    });
  });

  test("answers in words, not with the model's JSON", async () => {
    const response = await askAssistant(await server.createClient(), TIME_REQUEST);

    expect(response.body.assistantTurn.content).toBe('Looked for 60 min in the afternoon on Thu, Jan 14.');
  });

  test('books nothing', async () => {
    const client = await server.createClient();
    const student = await createStudent(client);

    await askAssistant(client, { ...TIME_REQUEST, contextStudentId: student.id });

    expect(await fetchRows(client, 'sessions')).toEqual([]);
  });
});

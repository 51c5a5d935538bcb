import { screen, waitFor } from '@testing-library/react-native';
import { askAssistant } from '../../../../server/test/assistant-requests';
import { createSession, createStudent, fetchRows } from '../../../../server/test/factories';
import { sendPrompt } from '../../../test/assistant-actions';
import { setUpApp } from '../../../test/set-up-app';
import { pressButton, pressControl } from '../../../test/user-actions';

const app = setUpApp();

const TIME_PROMPT = 'Find an hour on Thursday afternoon';

describe('a proposed session', () => {
  test('comes from a starter prompt', async () => {
    const phone = await app.createPhone();
    await phone.launchApp('/assistant');

    await pressButton('Find an hour tomorrow afternoon');

    expect(await screen.findByText('Wed, Jan 13 · 60 min · free times')).toBeOnTheScreen();
  });

  test('is booked at the chosen time after it is confirmed in the editor', async () => {
    const phone = await app.createPhone();
    const student = await createStudent(phone.client);
    await phone.launchApp(`/assistant?studentId=${student.id}`);
    await sendPrompt('Find 45 minutes on Thursday afternoon');

    await pressControl('radio', /^3:00\sPM/);
    await pressButton('Review and confirm');
    await pressButton('Save session');

    await waitFor(async () =>
      expect(await fetchRows(phone.client, 'sessions')).toMatchObject([
        { studentId: student.id, startsAt: '2027-01-14T15:00:00.000Z', durationMin: 45 },
      ]),
    );
  });

  test('stops offering times that were booked since', async () => {
    const phone = await app.createPhone();
    await askAssistant(phone.client, { content: TIME_PROMPT });
    await createSession(phone.client, { startsAt: '2027-01-14T12:00:00Z', durationMin: 240 });
    phone.adapters.device.regionalSettings.uses24HourClock = true;

    await phone.launchApp('/assistant');

    expect(await screen.findByLabelText('Start time')).toHaveTextContent('16:0016:3017:00');
  });

  test('shows as booked once its student has a session at one of its times', async () => {
    const phone = await app.createPhone();
    const student = await createStudent(phone.client);
    await askAssistant(phone.client, { content: TIME_PROMPT, contextStudentId: student.id });
    await createSession(phone.client, { studentId: student.id, startsAt: '2027-01-14T15:00:00Z' });

    await phone.launchApp('/assistant');

    expect(await screen.findByText('Booked')).toBeOnTheScreen();
  });

  test('says so when its times have passed', async () => {
    const phone = await app.createPhone();
    await askAssistant(phone.client, { content: TIME_PROMPT });
    await phone.setNow('2027-01-15T08:00:00.000Z');

    await phone.launchApp('/assistant');

    expect(await screen.findByText('These times have passed')).toBeOnTheScreen();
  });
});

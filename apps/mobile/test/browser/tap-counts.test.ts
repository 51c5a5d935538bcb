import { fetchRow, fetchRows } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { fetchDemoSession } from '../screenshots/demo-sessions';
import { startPreview } from './preview';

let preview;
let phone;
beforeAll(async () => {
  preview = await startPreview();
});
beforeEach(async () => {
  phone = await preview.createPhone({ hasDemoData: true });
  await phone.openPath('/');
});
afterEach(() => phone.context.close());
afterAll(() => preview.close());

/** Returns a function that reads how many taps the page has received since this call. */
async function startTapCounter(page) {
  await page.evaluate(() => {
    window.tapCount = 0;
    window.addEventListener('pointerdown', () => (window.tapCount += 1), { capture: true });
  });
  return () => page.evaluate(() => window.tapCount);
}

test('a 12-week series for an existing student takes 6 taps', async () => {
  const initialSessionCount = (await fetchRows(phone.client, 'sessions')).length;
  const getTapCount = await startTapCounter(phone.page);

  await phone.pressButton('New session');
  await phone.page
    .getByRole('dialog')
    .getByRole('button', { name: /Aisha Rahman/ })
    .click();
  await phone.pressButton(/^Repeat/);
  await phone.page.getByRole('radio', { name: 'Weekly' }).click();
  await phone.pressButton('Done');
  await phone.pressButton('Save 12 sessions');
  await waitUntil(async () => (await fetchRows(phone.client, 'sessions')).length === initialSessionCount + 12);

  expect(await getTapCount()).toBe(6);
});

test("completing today's session takes 2 taps", async () => {
  const { id } = await fetchDemoSession(phone, 'Mia Torres');
  const getTapCount = await startTapCounter(phone.page);

  await phone.pressButton(/^Mia Torres, 2:00/);
  await phone.pressButton('Mark completed');
  await waitUntil(async () => (await fetchRow(phone.client, 'sessions', id)).status === 'completed');

  expect(await getTapCount()).toBe(2);
});

test('recording a full payment from the completion sheet takes 2 taps', async () => {
  await phone.pressButton(/^Mia Torres, 2:00/);
  await phone.pressButton('Mark completed');
  const getTapCount = await startTapCounter(phone.page);

  await phone.pressButton('Record payment, $150 due');
  await phone.pressButton('Save payment');
  await waitUntil(async () => (await fetchRows(phone.client, 'payments')).some(({ amount }) => amount === '150.00'));

  expect(await getTapCount()).toBe(2);
});

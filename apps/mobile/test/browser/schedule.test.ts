import { createSession, createStudent } from '../../../server/test/factories';
import { waitUntil } from '../../../server/test/wait-until';
import { startPreview } from './preview';

const TODAY_AT_TEN = '2027-01-12T15:00:00.000Z';
const SWIPE_STEP_COUNT = 10;

let preview;
let phone;

beforeAll(async () => {
  preview = await startPreview();
});
beforeEach(async () => {
  phone = await preview.createPhone();
});
afterEach(() => phone.context.close());
afterAll(() => preview.close());

function locateButton(name) {
  return phone.page.getByRole('button', { name });
}

/** Drags one finger horizontally with the browser's own touch input. */
async function swipeHorizontally({ startX, endX, y = 450 }) {
  const devTools = await phone.context.newCDPSession(phone.page);
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints: [{ x: startX, y }] });
  for (let step = 1; step <= SWIPE_STEP_COUNT; step += 1) {
    const x = startX + ((endX - startX) * step) / SWIPE_STEP_COUNT;
    await devTools.send('Input.dispatchTouchEvent', { type: 'touchMove', touchPoints: [{ x, y }] });
  }
  await devTools.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

/** Pages beside the visible one are mounted shortly after it, hidden from assistive technology. */
function waitForMountedButton(name) {
  return phone.page.getByRole('button', { name, includeHidden: true }).waitFor({ state: 'attached' });
}

/** Resolves to the button's box once it lies inside the screen's width. */
function waitForVisibleBox(name) {
  return waitUntil(async () => {
    const box = await locateButton(name).boundingBox();
    return box !== null && box.x >= 0 && box.x + box.width <= phone.page.viewportSize().width && box;
  });
}

function readTitle() {
  return locateButton(/^Go to date/).getAttribute('aria-label');
}

async function openWeek() {
  await phone.openPath('/');
  await phone.page.getByRole('tab', { name: 'Week' }).tap();
  // The grid scrolls to the morning after its first layout.
  await waitUntil(async () => (await waitForVisibleBox('Book on Tuesday, January 12')).y < 0);
}

test('swiping left shows the next day', async () => {
  await createSession(phone.client, { startsAt: '2027-01-13T15:00:00.000Z' });
  await phone.openPath('/');
  await waitForMountedButton(/^Mia Torres/);

  await swipeHorizontally({ startX: 360, endX: 40 });

  await waitForVisibleBox(/^Mia Torres/);
  expect(await readTitle()).toBe('Go to date, Tomorrow, Wednesday, Jan 13');
});

test('swiping right shows the previous week', async () => {
  await createSession(phone.client, { startsAt: '2027-01-06T15:00:00.000Z' });
  await openWeek();
  await waitForMountedButton(/^Mia Torres/);

  await swipeHorizontally({ startX: 70, endX: 370 });

  await waitForVisibleBox(/^Mia Torres/);
  expect(await readTitle()).toBe('Go to date, Jan 4–10, 1 session · 1 h');
});

test('swiping the week strip shows the first day of the next week', async () => {
  await phone.openPath('/');
  await waitForMountedButton(/^Monday, January 18/);

  await swipeHorizontally({ startX: 360, endX: 40, y: 140 });

  await waitForVisibleBox(/^Monday, January 18/);
  expect(await readTitle()).toBe('Go to date, Monday, Jan 18');
});

test('a day chosen in the week strip is still shown after returning from a session', async () => {
  await createSession(phone.client, { startsAt: '2027-01-14T15:00:00.000Z' });
  await phone.openPath('/');
  await phone.pressButton(/^Friday, January 15/);
  await phone.pressButton(/^Thursday, January 14/);
  const expectedBox = await waitForVisibleBox(/^Mia Torres, 10/);
  await phone.pressButton(/^Mia Torres, 10/);

  await phone.pressButton('Back');

  expect(await waitForVisibleBox(/^Mia Torres, 10/)).toEqual(expectedBox);
});

test('the second of two days chosen in quick succession is shown', async () => {
  await createSession(phone.client, { startsAt: '2027-01-13T16:00:00.000Z' });
  await createSession(phone.client, { startsAt: '2027-01-14T15:00:00.000Z' });
  await phone.openPath('/');

  // Both clicks are in one task, so no layout event occurs between them.
  await phone.page.evaluate(async () => {
    document.querySelector('[aria-label^="Friday, January 15"]').click();
    await Promise.resolve();
    document.querySelector('[aria-label^="Thursday, January 14"]').click();
  });

  await waitForMountedButton(/^Mia Torres, 11/);
  await waitForVisibleBox(/^Mia Torres, 10/);
  expect(await readTitle()).toBe('Go to date, Thursday, Jan 14');
});

test.each(['2027-01-13', '2027-03-01'])('saving a session on %s scrolls to its page', async (date) => {
  await createStudent(phone.client);
  await phone.openPath('/');
  await phone.pressButton('New session');
  await phone.pressButton(/Mia Torres/);
  await phone.pressButton(/^Date,/);
  await phone.page.getByLabel('Choose date').fill(date);
  await phone.pressButton('Done');

  await phone.pressButton('Save session');

  expect((await waitForVisibleBox(/^Mia Torres, .*Scheduled$/)).width).toBeGreaterThan(250);
});

test('overlapping sessions are side by side in the week view', async () => {
  const session = await createSession(phone.client, { startsAt: TODAY_AT_TEN });
  const student = await createStudent(phone.client, { name: 'Noah Kim' });
  await createSession(phone.client, {
    studentId: student.id,
    startsAt: '2027-01-12T15:30:00.000Z',
    confirmedOverlapIds: [session.id],
  });

  await openWeek();

  const leftBox = await waitForVisibleBox(/^Mia Torres, Tuesday/);
  const rightBox = await waitForVisibleBox(/^Noah Kim, Tuesday/);
  expect(rightBox.x).toBeCloseTo(leftBox.x + leftBox.width, 0);
});

test('tapping an empty time opens the editor at that date and time', async () => {
  await createStudent(phone.client);
  await openWeek();
  const columnBox = await waitForVisibleBox('Book on Thursday, January 14');

  await phone.page.touchscreen.tap(columnBox.x + columnBox.width / 2, columnBox.y + (columnBox.height * 14.7) / 24);
  await phone.pressButton(/Mia Torres/);

  const dateLabel = await locateButton(/^Date,/).getAttribute('aria-label');
  const startLabel = await locateButton(/^Start,/).getAttribute('aria-label');
  expect([dateLabel, startLabel]).toEqual(['Date, Thu, Jan 14', 'Start, 2:30\u00a0PM']);
});

import { createStudent } from '../../../server/test/factories';
import { openDemoSession } from '../screenshots/demo-sessions';
import { LARGE_PHONE, startPreview } from './preview';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function measureSnackbarBottom(page) {
  const snackbar = page.getByRole('button', { name: 'Undo' }).locator('..');
  // A trial waits for the end of the entering animation.
  await snackbar.hover({ trial: true });
  const { y, height } = await snackbar.boundingBox();
  return y + height;
}

test('a snackbar is directly above the footer', async () => {
  const phone = await preview.createPhone({ hasDemoData: true });
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await openDemoSession(phone, 'Mia Torres');

  await phone.pressButton('No-show');

  const snackbarBottom = await measureSnackbarBottom(phone.page);
  const footerButton = await phone.page.getByRole('button', { name: 'Change status' }).boundingBox();
  expect(footerButton.y - snackbarBottom).toBe(25);
});

test('a snackbar is directly above the safe area on a screen without a footer', async () => {
  const phone = await preview.createPhone();
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.openPath(`/students/${(await createStudent(phone.client)).id}`);
  await phone.pressButton('Student actions');

  await phone.pressButton(/^Mark active/);

  const safeAreaTop = LARGE_PHONE.viewport.height - LARGE_PHONE.insets.bottom;
  expect(safeAreaTop - (await measureSnackbarBottom(phone.page))).toBe(12);
});

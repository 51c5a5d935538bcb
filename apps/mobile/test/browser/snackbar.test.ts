import { createPackage, createStudent } from '../../../server/test/factories';
import { LARGE_PHONE, startPreview } from './preview';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

async function measureSnackbarBottom(page) {
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  const snackbar = page.getByRole('button', { name: 'Undo' }).locator('..');
  // A trial waits for the end of the entering animation.
  await snackbar.hover({ trial: true });
  const { y, height } = await snackbar.boundingBox();
  return y + height;
}

test('a snackbar is directly above the footer', async () => {
  const phone = await preview.createPhone();
  const student = await createStudent(phone.client);
  const sessionPackage = await createPackage(phone.client, { studentId: student.id });
  await phone.page.emulateMedia({ reducedMotion: 'reduce' });
  await phone.openPath(`/packages/${sessionPackage.id}`);
  await phone.pressButton('Record payment');
  await phone.page.getByLabel(/^Amount/).fill('10');

  await phone.pressButton('Save payment');

  const snackbarBottom = await measureSnackbarBottom(phone.page);
  const footerButton = await phone.page.getByRole('button', { name: 'Record payment' }).boundingBox();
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

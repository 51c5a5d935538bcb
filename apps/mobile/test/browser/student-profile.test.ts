import { createStudent } from '../../../server/test/factories';
import { createMessage } from '../../../server/test/record-factories';
import { startPreview } from './preview';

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

/** Scrolls the name and the contact buttons out of view. */
async function openScrolledThread() {
  const { client, page } = phone;
  const { id: studentId } = await createStudent(client, { name: 'Mia Torres' });
  await Promise.all(Array.from({ length: 10 }, () => createMessage(client, { studentId })));
  await phone.openPath(`/students/${studentId}?tab=thread`);
  await page.getByRole('button', { name: 'Note options' }).first().waitFor();
  await page.getByRole('button', { name: /^Add goals/ }).evaluate((button) => button.scrollIntoView());
}

test('the tab bar keeps its position when a scrolled profile switches to an empty tab', async () => {
  await openScrolledThread();
  const packagesTab = phone.page.getByRole('tab', { name: 'Packages' });
  const initialBox = await packagesTab.boundingBox();

  await packagesTab.click();

  await phone.page.getByText('No packages yet').waitFor();
  expect(await packagesTab.boundingBox()).toEqual(initialBox);
});

test("the title of a scrolled profile is the student's name", async () => {
  await openScrolledThread();

  await phone.page.getByRole('heading', { name: 'Student', exact: true }).waitFor({ state: 'detached' });
  expect(await phone.page.getByRole('heading').first().textContent()).toBe('Mia Torres');
});

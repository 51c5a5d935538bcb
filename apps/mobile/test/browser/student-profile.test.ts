import { createStudent } from '../../../server/test/factories';
import { createMessage } from '../../../server/test/record-factories';
import { startPreview } from './preview';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

test('the tab bar keeps its position when a scrolled profile switches to an empty tab', async () => {
  const { client, page, openPath } = await preview.createPhone();
  const { id: studentId } = await createStudent(client);
  await Promise.all(Array.from({ length: 10 }, () => createMessage(client, { studentId })));
  await openPath(`/students/${studentId}?tab=thread`);
  await page.getByRole('button', { name: 'Note options' }).first().waitFor();
  const packagesTab = page.getByRole('tab', { name: 'Packages' });
  await page.getByRole('button', { name: /^Add goals/ }).evaluate((button) => button.scrollIntoView());
  const initialBox = await packagesTab.boundingBox();

  await packagesTab.click();

  await page.getByText('No packages yet').waitFor();
  expect(await packagesTab.boundingBox()).toEqual(initialBox);
});

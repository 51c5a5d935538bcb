import { startPreview } from './preview';

let preview;

beforeAll(async () => {
  preview = await startPreview();
});
afterAll(() => preview.close());

test('a form keeps its text when the system switches to the dark theme', async () => {
  const { page, openPath } = await preview.createPhone();
  await openPath('/students/new');
  await page.getByLabel('Goals').fill('Qualify for regionals');

  await page.emulateMedia({ colorScheme: 'dark' });
  await page.waitForFunction("getComputedStyle(document.querySelector('textarea')).color === 'rgb(239, 242, 240)'");

  expect(await page.getByLabel('Goals').inputValue()).toBe('Qualify for regionals');
});

import fs from 'node:fs/promises';
import path from 'node:path';
import { findAccessibilityViolations } from '../browser/accessibility';
import { LARGE_PHONE, SMALL_PHONE, startPreview } from '../browser/preview';
import { writeContactSheets } from './contact-sheets';
import { enlargeText } from './enlarge-text';

const OUTPUT_DIRECTORY = path.resolve('screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const ANIMATION_DURATION_MS = 450;

const VARIANTS = [
  { suffix: '', colorScheme: 'light', size: LARGE_PHONE },
  { suffix: '-dark', colorScheme: 'dark', size: LARGE_PHONE },
  { suffix: '-small', colorScheme: 'light', size: SMALL_PHONE },
  { suffix: '-small-dark', colorScheme: 'dark', size: SMALL_PHONE },
  { suffix: '-large-text', colorScheme: 'light', size: SMALL_PHONE, hasLargeText: true },
];

function reportFailure(sceneName, message) {
  console.error(`${sceneName}: ${message}`);
  process.exitCode = 1;
}

/**
 * A scene is `{ name, phoneOptions?, isPopulated?, prepare(phone) }`. Its account has the demo data unless
 * `phoneOptions` is given. A populated scene is captured in both themes, at both sizes, and with large text.
 */
async function captureScene(preview, directory, { name, phoneOptions = { hasDemoData: true }, isPopulated, prepare }) {
  const phone = await preview.createPhone(phoneOptions);
  const { page } = phone;
  const imagePaths = [];
  page.on('pageerror', (error) => reportFailure(name, error.message));
  try {
    await prepare(phone);
  } catch (error) {
    reportFailure(name, error.message);
  }
  await page.mouse.move(0, 0);
  for (const { suffix, colorScheme, size, hasLargeText } of isPopulated ? VARIANTS : VARIANTS.slice(0, 1)) {
    await page.emulateMedia({ colorScheme });
    await phone.setPhoneSize(size);
    if (hasLargeText) await enlargeText(page);
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    imagePaths.push(path.join(directory, `${name}${suffix}.png`));
    await page.screenshot({ path: imagePaths.at(-1) });
    const violations = size === LARGE_PHONE ? await findAccessibilityViolations(page) : [];
    for (const violation of violations) reportFailure(`${name}${suffix}`, violation);
  }
  await phone.context.close();
  return imagePaths;
}

/** Usage: `npm run screenshots -- [group pattern] [scene pattern]`. A group is a file in `scenes/`. */
async function main() {
  const [groupPattern = '.*', scenePattern = ''] = process.argv.slice(2);
  const groupNames = (await fs.readdir(SCENE_DIRECTORY)).map((fileName) => path.parse(fileName).name);
  const preview = await startPreview();
  try {
    for (const groupName of groupNames.filter((name) => new RegExp(`^(${groupPattern})$`).test(name))) {
      const { scenes } = await import(path.join(SCENE_DIRECTORY, `${groupName}.ts`));
      const directory = path.join(OUTPUT_DIRECTORY, groupName);
      await fs.rm(directory, { recursive: true, force: true });
      const imagePaths = [];
      for (const scene of scenes.filter(({ name }) => new RegExp(scenePattern).test(name))) {
        imagePaths.push(...(await captureScene(preview, directory, scene)));
      }
      const sheetCount = await writeContactSheets(preview.browser, imagePaths, directory);
      console.log(`${directory}: ${imagePaths.length} screenshots on ${sheetCount} sheets`);
    }
  } finally {
    await preview.close();
  }
}

void main();

import path from 'node:path';
import { findAccessibilityViolations } from '../browser/accessibility';
import { LARGE_PHONE, SMALL_PHONE } from '../browser/preview';
import { enlargeText } from './enlarge-text';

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
 * A scene is `{ name, phoneOptions?, isPopulated?, isErrorExpected?, prepare(phone) }`. Its account has the demo data
 * unless `phoneOptions` is given. A populated scene is captured in both themes, at both sizes, and with large text.
 */
export async function captureScene(preview, directory, scene) {
  const { name, phoneOptions = { hasDemoData: true }, isPopulated, isErrorExpected, prepare } = scene;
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
  const hasError = await page.getByRole('heading', { name: 'Something went wrong' }).isVisible();
  if (hasError && !isErrorExpected) reportFailure(name, 'The error boundary is displayed');
  await phone.context.close();
  return imagePaths;
}

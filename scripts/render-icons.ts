import path from 'node:path';
import { APP_MARK_SHAPES } from '../apps/mobile/src/ui/app-mark-shapes';
import { DARK_COLORS, LIGHT_COLORS } from '../apps/mobile/src/ui/tokens';
import { launchChromium } from '../apps/mobile/test/browser/launch-chromium';
import { MOBILE_DIRECTORY } from './expo-cli';

type IconVariant = { name: string; sizePx: number; margin: number; stroke: string; ball: string; background?: string };

const WHITE = LIGHT_COLORS.onPrimary;
const YELLOW = LIGHT_COLORS.annotation;

const VARIANTS: readonly IconVariant[] = [
  { name: 'icon', sizePx: 1024, margin: 0, stroke: WHITE, ball: YELLOW, background: LIGHT_COLORS.primary },
  // Android masks an adaptive icon to the central 61% of its image.
  { name: 'adaptive-icon', sizePx: 1024, margin: 26, stroke: WHITE, ball: YELLOW },
  { name: 'monochrome-icon', sizePx: 1024, margin: 26, stroke: WHITE, ball: WHITE },
  { name: 'notification-icon', sizePx: 96, margin: -12, stroke: WHITE, ball: WHITE },
  { name: 'splash-light', sizePx: 1024, margin: 0, stroke: LIGHT_COLORS.primary, ball: YELLOW },
  { name: 'splash-dark', sizePx: 1024, margin: 0, stroke: DARK_COLORS.primary, ball: YELLOW },
];

function renderSvg({ sizePx, margin, stroke, ball, background = 'none' }: IconVariant): string {
  const { strokePath, strokeWidth } = APP_MARK_SHAPES;
  const { cx, cy, r } = APP_MARK_SHAPES.ball;
  const viewBox = [-margin, -margin, 100 + 2 * margin, 100 + 2 * margin].join(' ');
  return `<svg width="${sizePx}" height="${sizePx}" viewBox="${viewBox}" style="display: block; background: ${background}">
    <path d="${strokePath}" fill="none" stroke="${stroke}" stroke-width="${strokeWidth}" stroke-linecap="round" stroke-linejoin="round" />
    <circle cx="${cx}" cy="${cy}" r="${r}" fill="${ball}" />
  </svg>`;
}

async function main(): Promise<void> {
  const browser = await launchChromium();
  const page = await browser.newPage({ viewport: { width: 1100, height: 1100 } });
  for (const variant of VARIANTS) {
    await page.setContent(renderSvg(variant));
    const outputPath = path.join(MOBILE_DIRECTORY, 'assets', `${variant.name}.png`);
    await page.locator('svg').screenshot({ path: outputPath, omitBackground: !variant.background });
  }
  await browser.close();
}

void main();

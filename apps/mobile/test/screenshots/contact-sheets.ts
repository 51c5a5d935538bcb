import fs from 'node:fs/promises';
import path from 'node:path';

const IMAGES_PER_SHEET = 4;
const SHEET_STYLE = `
  body { display: flex; align-items: flex-start; gap: 16px; margin: 0; padding: 12px 16px; background: #d9d8d2; }
  figure { margin: 0; font: 600 14px/24px sans-serif; color: #333; }
  img { display: block; zoom: 0.5; border-radius: 48px; }`;

async function renderFigure(imagePath) {
  const source = `data:image/png;base64,${await fs.readFile(imagePath, 'base64')}`;
  return `<figure><figcaption>${path.parse(imagePath).name}</figcaption><img src="${source}"></figure>`;
}

/** Writes `sheet-1.png`, `sheet-2.png` and so on, and returns their count. */
export async function writeContactSheets(browser, imagePaths, outputDirectory) {
  const page = await browser.newPage({ viewport: { width: 1640, height: 892 } });
  const sheetCount = Math.ceil(imagePaths.length / IMAGES_PER_SHEET);
  for (let index = 0; index < sheetCount; index += 1) {
    const sheetPaths = imagePaths.slice(index * IMAGES_PER_SHEET, (index + 1) * IMAGES_PER_SHEET);
    const figures = await Promise.all(sheetPaths.map(renderFigure));
    await page.setContent(`<style>${SHEET_STYLE}</style><body>${figures.join('')}</body>`);
    await page.screenshot({ path: path.join(outputDirectory, `sheet-${index + 1}.png`) });
  }
  await page.close();
  return sheetCount;
}

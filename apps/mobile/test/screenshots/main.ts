import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';
import { startPreview } from '../browser/preview';
import { startPreviewServer } from '../browser/preview-server';
import { captureScene } from './capture-scene';
import { writeContactSheets } from './contact-sheets';

const OUTPUT_DIRECTORY = path.resolve('screenshots');
const SCENE_DIRECTORY = path.join(__dirname, 'scenes');
const MAX_CONCURRENT_GROUP_COUNT = Math.min(os.availableParallelism(), 4);

/** Puts the four variants of a populated scene on one sheet, followed by the other states and then large text. */
function orderImages(sceneImagePaths) {
  const populatedImagePaths = sceneImagePaths.filter((imagePaths) => imagePaths.length > 1);
  return [
    ...populatedImagePaths.flatMap((imagePaths) => imagePaths.slice(0, -1)),
    ...sceneImagePaths.filter((imagePaths) => imagePaths.length === 1).flat(),
    ...populatedImagePaths.map((imagePaths) => imagePaths.at(-1)),
  ];
}

async function captureGroup(groupName, scenePattern) {
  const { scenes } = await import(path.join(SCENE_DIRECTORY, `${groupName}.ts`));
  const directory = path.join(OUTPUT_DIRECTORY, groupName);
  await fs.rm(directory, { recursive: true, force: true });
  const preview = await startPreview();
  try {
    const sceneImagePaths = [];
    for (const scene of scenes.filter(({ name }) => new RegExp(scenePattern).test(name))) {
      sceneImagePaths.push(await captureScene(preview, directory, scene));
    }
    const imagePaths = orderImages(sceneImagePaths);
    const sheetCount = await writeContactSheets(preview.browser, imagePaths, directory);
    console.log(`${directory}: ${imagePaths.length} screenshots on ${sheetCount} sheets`);
  } finally {
    await preview.close();
  }
}

/** Usage: `npm run screenshots -- [group pattern] [scene pattern]`. A group is a file in `scenes/`. */
async function main() {
  const [groupPattern = '.*', scenePattern = ''] = process.argv.slice(2);
  const groupNames = (await fs.readdir(SCENE_DIRECTORY))
    .map((fileName) => path.parse(fileName).name)
    .filter((groupName) => new RegExp(`^(${groupPattern})$`).test(groupName));
  const previewServer = await startPreviewServer();
  process.env.PREVIEW_URL = previewServer.url;
  const runWithLimit = pLimit(MAX_CONCURRENT_GROUP_COUNT);
  try {
    await Promise.all(groupNames.map((groupName) => runWithLimit(() => captureGroup(groupName, scenePattern))));
  } finally {
    await previewServer.close();
  }
}

void main();

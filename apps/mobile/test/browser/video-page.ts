import { getFixturePath, LANDSCAPE_CLIP } from '../../../server/test/fixtures/video-fixtures';

/** Mia's hip, knee and ankle at 12.4 s of the 30-second clip, as fractions of the frame. */
export const KNEE_ANGLE_POINTS = [
  { x: 0.4575, y: 0.613 },
  { x: 0.525, y: 0.711 },
  { x: 0.5175, y: 0.86 },
];

export function waitForPlayer(page) {
  return page.getByRole('button', { name: 'Play', exact: true, disabled: false }).waitFor();
}

export function waitForThumbnails(page) {
  return page.waitForFunction(
    () => document.images.length > 0 && [...document.images].every((image) => image.complete),
  );
}

export async function openReview(phone, video) {
  await phone.openPath(`/videos/${video.id}`);
  await waitForPlayer(phone.page);
}

/** Returns the page rectangle in which the browser paints the video's frame. */
export function measureFrame(page) {
  return page.locator('video').evaluate((video) => {
    const box = video.getBoundingClientRect();
    const scale = Math.min(box.width / video.videoWidth, box.height / video.videoHeight);
    const [width, height] = [video.videoWidth * scale, video.videoHeight * scale];
    return { x: box.x + (box.width - width) / 2, y: box.y + (box.height - height) / 2, width, height };
  });
}

/** Draws one stroke through `framePoints`. A single point is a tap. */
export async function drawStroke(page, framePoints) {
  const frame = await measureFrame(page);
  const moveMouse = ({ x, y }) => page.mouse.move(frame.x + x * frame.width, frame.y + y * frame.height, { steps: 2 });
  await moveMouse(framePoints[0]);
  await page.mouse.down();
  for (const point of framePoints.slice(1)) await moveMouse(point);
  await page.mouse.up();
}

export async function drawKneeAngle(phone) {
  await phone.pressButton('Draw on this frame');
  await phone.page.getByRole('tab', { name: 'Angle' }).click();
  for (const point of KNEE_ANGLE_POINTS) await drawStroke(phone.page, [point]);
}

export async function scrubToFraction(page, label, fraction) {
  const scrubber = page.getByRole('slider', { name: label });
  await scrubber.hover();
  const { x, y, width } = await scrubber.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + fraction * width, y, { steps: 4 });
  await page.mouse.up();
}

export async function chooseFromGallery(phone, fixture = LANDSCAPE_CLIP) {
  await phone.openPath('/videos');
  await phone.pressButton('Upload');
  const fileChooser = phone.page.waitForEvent('filechooser');
  await phone.pressButton(/^Choose from gallery/);
  await (await fileChooser).setFiles(getFixturePath(fixture));
}

export async function uploadFromGallery(phone, studentName, fixture) {
  await chooseFromGallery(phone, fixture);
  await phone.pressButton(studentName);
}

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { createReadyVideo } from '../../server/test/fixtures/video-fixtures';
import { runUserAction } from './user-actions';

/** An account with one ready 30-second video, on a phone whose app has not been launched. */
export async function createPhoneWithVideo(app) {
  const phone = await app.createPhone();
  return { phone, video: await createReadyVideo(phone.client) };
}

export async function waitForPlayer(phone) {
  await screen.findByRole('button', { name: 'Play', disabled: false });
  return phone.adapters.playback.players.at(-1);
}

/** Launches the app on the review screen and returns its loaded player. */
export async function openReview(phone, video) {
  await phone.launchApp(`/videos/${video.id}`);
  return waitForPlayer(phone);
}

/** Fails the mounted player and returns the one that replaces it. */
export async function replacePlayerAfterError(phone) {
  const { players } = phone.adapters.playback;
  const [failedPlayer] = players;
  await runUserAction(() => failedPlayer.emitError());
  await waitFor(() => expect(players.filter((player) => player !== failedPlayer)).toHaveLength(1));
  return players[0];
}

/** Gives the view with `label` a size, since jest runs no layout. */
export async function setViewSize(label, layout) {
  const view = await screen.findByLabelText(label);
  await runUserAction(() => fireEvent(view, 'layout', { nativeEvent: { layout } }));
}

/** Pans from `start` to `end` on the view with `label`. Without `end` it is a tap. */
export function firePanGesture(label, start, end = start) {
  return runUserAction(() => fireGestureHandler(getByGestureTestId(label), [start, start, end, end]));
}

/** Drags a scrubber to `fraction` of its track. */
export async function scrubToFraction(label, fraction) {
  await setViewSize(label, { width: 316, height: 52 });
  await firePanGesture(label, { x: 8 }, { x: 8 + fraction * 300 });
}

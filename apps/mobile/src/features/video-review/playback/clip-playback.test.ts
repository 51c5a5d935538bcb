import { FakeClock } from '../../../../../server/test/fake-clock';
import { FakePlayer } from '../../../../test/adapters/fake-playback-adapters';
import { createClipPlayback } from './clip-playback';
import { stepFrames } from './playback';

function loadPlayer(playback, format) {
  const player = new FakePlayer(playback.listener);
  player.finishLoading(format);
  return player;
}

function setUpPlayback(format) {
  const clock = new FakeClock('2027-01-12T08:00:00.000Z');
  const playback = createClipPlayback({ durationS: 30, frameRate: null }, clock);
  return { clock, playback, player: loadPlayer(playback, format), getState: playback.store.getState };
}

function replaceFailedPlayer(playback, player) {
  player.emitError();
  playback.completeRenewal();
  return loadPlayer(playback);
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('pausing stops exactly on a frame', () => {
  const { playback, player } = setUpPlayback();
  playback.startPlayback();
  player.advanceTo(12.41);

  playback.pausePlayback();

  expect(player).toMatchObject({ isPlaying: false, positionS: 12.4 });
});

test('a video that the server has not measured steps at the frame rate that the player reports', () => {
  const { playback, player } = setUpPlayback({ frameRate: 50 });

  stepFrames(playback, 1);

  expect(player.positionS).toBe(0.02);
});

test('changing the rate leaves a paused video paused', () => {
  const { playback, player } = setUpPlayback();

  playback.setRate(0.25);

  expect(player.isPlaying).toBe(false);
});

test('playing after the end restarts from the beginning', () => {
  const { playback, player } = setUpPlayback();
  playback.startPlayback();
  player.advanceTo(30);
  playback.listener.onStop();

  playback.startPlayback();

  expect(player).toMatchObject({ isPlaying: true, positionS: 0 });
});

test("the timeline never exceeds the video row's duration", () => {
  expect(setUpPlayback({ durationS: 30.4 }).getState().durationS).toBe(30);
});

test('a renewed source continues at the same position and rate', () => {
  const { playback, player } = setUpPlayback();
  playback.setRate(0.5);
  playback.startPlayback();
  player.advanceTo(21);

  expect(replaceFailedPlayer(playback, player)).toMatchObject({ isPlaying: true, positionS: 21, rate: 0.5 });
});

test('a renewed source stays paused when the video was paused', () => {
  const { playback, player } = setUpPlayback();
  playback.setPosition(21);

  expect(replaceFailedPlayer(playback, player)).toMatchObject({ isPlaying: false, positionS: 21 });
});

test('a renewed source that fails at once is not renewed again', () => {
  const { playback, player, getState } = setUpPlayback();

  replaceFailedPlayer(playback, player).emitError();

  expect(getState().sourceStatus).toBe('failed');
});

test('a renewed source that never loads is not renewed again, however late it fails', () => {
  const { clock, playback, player, getState } = setUpPlayback();
  player.emitError();
  playback.completeRenewal();
  clock.setNow('2027-01-12T08:05:00.000Z');

  new FakePlayer(playback.listener).emitError();

  expect(getState().sourceStatus).toBe('failed');
});

test('a renewed source is renewed again when it also expires', () => {
  const { clock, playback, player, getState } = setUpPlayback();
  const renewedPlayer = replaceFailedPlayer(playback, player);
  clock.setNow('2027-01-12T08:15:00.000Z');

  renewedPlayer.emitError();

  expect(getState().sourceStatus).toBe('renewing');
});

test('buffering for 8 s renews the source', () => {
  const { playback, getState } = setUpPlayback();
  playback.listener.onBufferingChange(true);

  jest.advanceTimersByTime(8_000);

  expect(getState().sourceStatus).toBe('renewing');
});

test('buffering that ends keeps the source', () => {
  const { playback, getState } = setUpPlayback();
  playback.listener.onBufferingChange(true);
  playback.listener.onBufferingChange(false);

  jest.advanceTimersByTime(8_000);

  expect(getState().sourceStatus).toBe('usable');
});

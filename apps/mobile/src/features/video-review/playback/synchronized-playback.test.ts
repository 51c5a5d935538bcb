import { FakeClock } from '../../../../../server/test/fake-clock';
import { FakePlayer } from '../../../../test/adapters/fake-playback-adapters';
import { createClipPlayback } from './clip-playback';
import { stepFrames } from './playback';
import { createSynchronizedPlayback } from './synchronized-playback';

function createPausedClip(durationS, positionS) {
  const clip = createClipPlayback({ durationS, frameRate: 25 }, new FakeClock());
  const player = new FakePlayer(clip.listener);
  player.finishLoading({ durationS });
  clip.setPosition(positionS);
  return { clip, player };
}

/** A 30 s clip at 12 s, aligned with a 9 s clip at 4 s. */
function setUpComparison() {
  const pausedClips = [createPausedClip(30, 12), createPausedClip(9, 4)];
  const playback = createSynchronizedPlayback(pausedClips.map(({ clip }) => clip));
  playback.observeClips();
  return { playback, players: pausedClips.map(({ player }) => player) };
}

test('scrubbing keeps the offset between the clips', () => {
  const { playback, players } = setUpComparison();

  playback.setPosition(1);

  expect(players).toMatchObject([{ positionS: 9 }, { positionS: 1 }]);
});

test('stepping moves both clips by one frame', () => {
  const { playback, players } = setUpComparison();

  stepFrames(playback, 1);

  expect(players).toMatchObject([{ positionS: 12.04 }, { positionS: 4.04 }]);
});

test('both clips play at the chosen rate', () => {
  const { playback, players } = setUpComparison();
  playback.setRate(0.25);

  playback.startPlayback();

  expect(players).toMatchObject([
    { isPlaying: true, rate: 0.25 },
    { isPlaying: true, rate: 0.25 },
  ]);
});

test('pausing restores the exact alignment', () => {
  const { playback, players } = setUpComparison();
  playback.startPlayback();
  players[0].advanceTo(12.2);
  players[1].advanceTo(4.12);

  playback.pausePlayback();

  expect(players).toMatchObject([{ positionS: 12.12 }, { positionS: 4.12 }]);
});

test('a clip that drifted while the other was buffering is realigned', () => {
  const { playback, players } = setUpComparison();
  playback.startPlayback();
  players[1].listener.onBufferingChange(true);
  players[0].advanceTo(14);

  players[1].listener.onBufferingChange(false);

  expect(players).toMatchObject([{ positionS: 12 }, { positionS: 4 }]);
});

test('when one clip stops, the other pauses', () => {
  const { playback, players } = setUpComparison();
  playback.startPlayback();

  players[1].listener.onStop();

  expect(players[0].isPlaying).toBe(false);
});

test('playing from the end restarts both clips in alignment', () => {
  const { playback, players } = setUpComparison();
  playback.setPosition(8.96);

  playback.startPlayback();

  expect(players).toMatchObject([{ positionS: 8 }, { positionS: 0 }]);
});

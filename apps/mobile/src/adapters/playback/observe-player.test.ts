import { EventEmitter } from 'node:events';
import { observePlayer } from './observe-player';

/** The part of expo-video's player that the adapter uses. */
function createExpoPlayer(fields) {
  const emitter = new EventEmitter();
  const player = {
    status: 'loading',
    playing: false,
    duration: 30,
    play: jest.fn(),
    addListener(name, handler) {
      emitter.on(name, handler);
      return { remove: () => emitter.off(name, handler) };
    },
    emitEvent: (name, payload) => emitter.emit(name, payload),
    setStatus(status) {
      player.status = status;
      emitter.emit('statusChange', { status });
    },
    ...fields,
  };
  return player;
}

function setUpObserver(fields) {
  const player = createExpoPlayer(fields);
  const listener = { onLoad: jest.fn(), onStop: jest.fn(), onError: jest.fn() };
  const stopObserving = observePlayer(player, listener, () => Promise.reject(new Error('No frame format')));
  return { player, listener, stopObserving, getControls: () => listener.onLoad.mock.calls[0][0] };
}

test('reports the load once, although every seek makes the player ready again', () => {
  const { player, listener } = setUpObserver();

  player.setStatus('readyToPlay');
  player.setStatus('loading');
  player.setStatus('readyToPlay');

  expect(listener.onLoad).toHaveBeenCalledTimes(1);
});

test('reports an error that happened before observing began', () => {
  expect(setUpObserver({ status: 'error' }).listener.onError).toHaveBeenCalledTimes(1);
});

test.each([
  ['readyToPlay', 1],
  ['loading', 0],
  ['error', 0],
])('a player that stops playing with status %s reports %i stop', (status, expectedCount) => {
  const { player, listener } = setUpObserver({ status });

  player.emitEvent('playingChange', { isPlaying: false });

  expect(listener.onStop).toHaveBeenCalledTimes(expectedCount);
});

test("a seek targets a position just after the frame's start, within the same millisecond", () => {
  const { player, getControls } = setUpObserver({ status: 'readyToPlay' });

  getControls().setPosition(12.4);

  expect(player.currentTime).toBeCloseTo(12.40001, 7);
});

test('progress events stop when observing ends', () => {
  const { player, stopObserving, getControls } = setUpObserver({ status: 'readyToPlay' });
  getControls().startPlayback(1);

  stopObserving();

  expect(player.timeUpdateEventInterval).toBe(0);
});

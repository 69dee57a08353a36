import { EventEmitter } from 'node:events';
import { createVideoPlayer } from 'expo-video';
import { createAudioPlayer } from './audioPlayer';

const source = { uri: 'file:///audio/43.3.mp3', title: 'يوحنا ٣', artist: 'قارئ', startSec: 12, speed: 1.25 };
let events, nativePlayer, listener, player;

beforeEach(() => {
  events = new EventEmitter();
  nativePlayer = {
    playing: false,
    replaceAsync: jest.fn(async () => {}),
    play: jest.fn(),
    pause: jest.fn(),
    release: jest.fn(),
    addListener(eventName, handler) {
      events.on(eventName, handler);
      return { remove: () => events.off(eventName, handler) };
    },
  };
  createVideoPlayer.mockReset().mockReturnValue(nativePlayer);
  listener = { onStatusChange: jest.fn(), onPositionChange: jest.fn(), onEnd: jest.fn(), onError: jest.fn() };
  player = createAudioPlayer(listener);
});

it('creates no native player before the first source', () => {
  expect(createVideoPlayer).not.toHaveBeenCalled();
});

it('plays in the background with lock-screen controls', async () => {
  await player.loadSource(source);

  expect(nativePlayer).toMatchObject({ staysActiveInBackground: true, showNowPlayingNotification: true });
  expect(nativePlayer.replaceAsync).toHaveBeenCalledWith({
    uri: source.uri,
    metadata: { title: 'يوحنا ٣', artist: 'قارئ' },
  });
});

it('starts at the given position and speed, with the pitch preserved', async () => {
  await player.loadSource(source);

  expect(nativePlayer).toMatchObject({ currentTime: 12, playbackRate: 1.25, preservesPitch: true });
});

it('changes the source without a pause or a new player', async () => {
  await player.loadSource(source);
  await player.loadSource(source);

  expect(createVideoPlayer).toHaveBeenCalledTimes(1);
  expect(nativePlayer.pause).not.toHaveBeenCalled();
});

it('reports an end only after the source has loaded', async () => {
  await player.loadSource(source);

  events.emit('playToEnd');
  events.emit('sourceLoad', { videoSource: source });
  events.emit('playToEnd');

  expect(listener.onEnd).toHaveBeenCalledTimes(1);
});

it('reports a pause from the lock screen', async () => {
  await player.loadSource(source);
  events.emit('statusChange', { status: 'readyToPlay' });
  events.emit('playingChange', { isPlaying: true });

  events.emit('playingChange', { isPlaying: false });

  expect(listener.onStatusChange.mock.calls.slice(-2)).toEqual([['playing'], ['paused']]);
});

it('reports a playback error', async () => {
  await player.loadSource(source);

  events.emit('statusChange', { status: 'error', error: { message: 'source error' } });

  expect(listener.onError).toHaveBeenCalledWith({ message: 'source error' });
});

it('applies a speed chosen during a pause only when playback resumes', async () => {
  await player.loadSource(source);

  player.setSpeed(0.75);
  const pausedRate = nativePlayer.playbackRate;
  player.play();

  expect([pausedRate, nativePlayer.playbackRate]).toEqual([1.25, 0.75]);
});

it('does not use a player that was released while its source loaded', async () => {
  const loading = player.loadSource(source);

  player.unloadSource();
  await loading;

  expect(nativePlayer.release).toHaveBeenCalled();
  expect(nativePlayer.play).not.toHaveBeenCalled();
});

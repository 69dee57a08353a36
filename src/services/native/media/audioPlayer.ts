import { createVideoPlayer, type VideoPlayer } from 'expo-video';
import type { AudioPlayer, AudioPlayerListener, PlayerStatus } from '../../media/audioPlayer';

type Subscription = { remove(): void };

const POSITION_INTERVAL_SEC = 0.5;

/** Merges the native `playing` and `status` values. iOS emits each event before it updates the property. */
function subscribeToStatus(player: VideoPlayer, listener: AudioPlayerListener): Subscription[] {
  let isPlaying = false;
  let nonPlayingStatus: PlayerStatus = 'loading';
  const reportStatus = (): void => listener.onStatusChange(isPlaying ? 'playing' : nonPlayingStatus);
  return [
    player.addListener('playingChange', (event) => {
      isPlaying = event.isPlaying;
      reportStatus();
    }),
    player.addListener('statusChange', ({ status, error }) => {
      nonPlayingStatus = status === 'loading' ? 'loading' : 'paused';
      if (status === 'error') listener.onError(error);
      else reportStatus();
    }),
  ];
}

/** The native player exists only while a source is loaded, because it holds the audio session. */
export function createAudioPlayer(listener: AudioPlayerListener): AudioPlayer {
  let activePlayer: VideoPlayer | null = null;
  let subscriptions: Subscription[] = [];
  let speed = 1;

  // While false, events belong to the previous source. Android also reports the end of an empty player.
  let isSourceLoaded = false;

  function createNativePlayer(): VideoPlayer {
    const player = createVideoPlayer(null);
    player.staysActiveInBackground = true;
    player.showNowPlayingNotification = true;
    player.audioMixingMode = 'doNotMix';
    player.preservesPitch = true;
    player.keepScreenOnWhilePlaying = false;
    player.timeUpdateEventInterval = POSITION_INTERVAL_SEC;

    subscriptions = [
      ...subscribeToStatus(player, listener),
      player.addListener('sourceLoad', ({ videoSource }) => {
        isSourceLoaded = Boolean(videoSource);
      }),
      player.addListener('timeUpdate', ({ currentTime }) => {
        if (isSourceLoaded) listener.onPositionChange(currentTime);
      }),
      player.addListener('playToEnd', () => {
        if (isSourceLoaded) listener.onEnd();
      }),
    ];
    return player;
  }

  function startPlayback(): void {
    if (!activePlayer) return;
    activePlayer.playbackRate = speed;
    activePlayer.play();
  }

  return {
    async loadSource(source) {
      const player = (activePlayer ??= createNativePlayer());
      isSourceLoaded = false;
      speed = source.speed;

      // A pause here would end Android's foreground service, which cannot restart while the screen is locked.
      await player.replaceAsync({
        uri: source.uri,
        metadata: { title: source.title, artist: source.artist },
      });
      if (player !== activePlayer) return;
      player.currentTime = source.startSec;
      startPlayback();
    },
    play: startPlayback,
    pause: () => activePlayer?.pause(),
    seekTo(positionSec) {
      if (activePlayer) activePlayer.currentTime = positionSec;
    },
    setSpeed(newSpeed) {
      speed = newSpeed;
      // On iOS, setting the rate starts a paused player.
      if (activePlayer?.playing) activePlayer.playbackRate = speed;
    },
    unloadSource() {
      subscriptions.splice(0).forEach((subscription) => subscription.remove());
      activePlayer?.release();
      activePlayer = null;
    },
  };
}

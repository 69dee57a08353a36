import type { AudioPlayer, AudioPlayerListener, AudioSource } from '@/services/media/audioPlayer';

/** A test reads `source`, and reports playback events through `listener`. */
export type FakeAudioPlayer = AudioPlayer & { listener: AudioPlayerListener; source: AudioSource | null };

export function createFakeAudioPlayer(listener: AudioPlayerListener): FakeAudioPlayer {
  const player: FakeAudioPlayer = {
    listener,
    source: null,
    async loadSource(source) {
      player.source = source;
      player.play();
    },
    play: () => listener.onStatusChange('playing'),
    pause: () => listener.onStatusChange('paused'),
    seekTo: (positionSec) => listener.onPositionChange(positionSec),
    setSpeed(speed) {
      if (player.source) player.source.speed = speed;
    },
    unloadSource() {
      player.source = null;
    },
  };
  return player;
}

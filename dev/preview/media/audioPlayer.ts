import type { AudioPlayer, AudioPlayerListener } from '@/services/media/audioPlayer';

/** In a browser expo-video plays only through a mounted view, so an audio element stands in for it. */
export function createAudioPlayer(listener: AudioPlayerListener): AudioPlayer {
  const audio = new Audio();
  audio.autoplay = true;
  audio.onwaiting = () => listener.onStatusChange('loading');
  audio.onplaying = () => listener.onStatusChange('playing');
  audio.onpause = () => listener.onStatusChange('paused');
  audio.ontimeupdate = () => listener.onPositionChange(audio.currentTime);
  audio.onended = () => listener.onEnd();
  audio.onerror = () => listener.onError(audio.error);

  return {
    async loadSource({ uri, startSec, speed }) {
      audio.src = uri;
      audio.currentTime = startSec;
      audio.playbackRate = speed;
    },
    play: () => void audio.play().catch(console.warn),
    pause: () => audio.pause(),
    seekTo(positionSec) {
      audio.currentTime = positionSec;
    },
    setSpeed(speed) {
      audio.playbackRate = speed;
    },
    unloadSource() {
      audio.removeAttribute('src');
      audio.load();
    },
  };
}

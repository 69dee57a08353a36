import type { PersistedStore } from '../persistence/database';
import { audioDownloadsStore } from './audioDownloads';
import { appliedVersionsStore, syncCheckedAtStore } from './contentSync';
import { listeningPositionStore, playbackSpeedStore } from './playback';

export const MEDIA_STORES: PersistedStore[] = [
  appliedVersionsStore,
  audioDownloadsStore,
  listeningPositionStore,
  playbackSpeedStore,
  syncCheckedAtStore,
];

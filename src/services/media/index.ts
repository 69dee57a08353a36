import type { PackReader } from '../packReader';
import type { AudioPlayer, AudioPlayerListener } from './audioPlayer';
import type { Cryptography } from './cryptography';
import type { DocumentExchange } from './documentExchange';
import type { DownloadedPacks } from './downloadedPacks';
import type { FileStorage } from './fileStorage';
import type { MediaStore } from './mediaStore';
import type { PassphraseHintStorage } from './passphraseHintStorage';

export type MediaServices = {
  packReader: PackReader;
  downloadedPacks: DownloadedPacks;
  mediaStore: MediaStore;
  fileStorage: FileStorage;
  cryptography: Cryptography;
  documentExchange: DocumentExchange;
  passphraseHintStorage: PassphraseHintStorage;
  createAudioPlayer(listener: AudioPlayerListener): AudioPlayer;
};

import type { MediaServices } from '@/services/media';
import { createContentServices } from '@/services/media/contentServices';
import { createFakeKeyValueStorage } from '../fakeKeyValueStorage';
import { createFakePackSource, type FakePacks } from '../fakePackSource';
import { createFakeAudioPlayer } from './fakeAudioPlayer';
import { createFakeFileStorage } from './fakeFileStorage';
import { nodeCryptography } from './nodeCryptography';

export function createFakeMediaServices(packs: FakePacks, mediaUrl?: string): MediaServices {
  let storedHint = '';
  return {
    ...createContentServices({
      mediaUrl,
      fetch: (url, init) => fetch(url, init),
      fileStorage: createFakeFileStorage(),
      cryptography: nodeCryptography,
      keyValueStorage: createFakeKeyValueStorage(),
      bundledSource: createFakePackSource(packs),
    }),
    cryptography: nodeCryptography,
    documentExchange: { shareJsonFile: async () => {}, pickDocument: async () => null },
    passphraseHintStorage: {
      readHint: async () => storedHint,
      async writeHint(hint) {
        storedHint = hint;
      },
    },
    createAudioPlayer: createFakeAudioPlayer,
  };
}

import AsyncStorage from '@react-native-async-storage/async-storage';
import type { MediaServices } from '@/services/media';
import { createContentServices } from '@/services/media/contentServices';
import { expoCryptography } from '@/services/native/media/expoCryptography';
import type { DevAddress } from '../../address';
import { getMediaUrl } from '../../fakes/media/mediaUrl';
import { createBundledPackSource } from '../bundledPackSource';
import { createAudioPlayer } from './audioPlayer';
import { documentExchange } from './documentExchange';
import { fileStorage } from './fileStorage';
import { deriveKey } from './keyDerivation';

const HINT_KEY = 'secureStore/passphraseHint';

export function createPreviewMediaServices(address: DevAddress): MediaServices {
  const cryptography = { ...expoCryptography, deriveKey };
  return {
    ...createContentServices({
      mediaUrl: getMediaUrl(address),
      fetch,
      fileStorage,
      cryptography,
      keyValueStorage: AsyncStorage,
      bundledSource: createBundledPackSource(address),
    }),
    cryptography,
    documentExchange,
    passphraseHintStorage: {
      readHint: async () => localStorage.getItem(HINT_KEY) ?? '',
      writeHint: async (hint) => localStorage.setItem(HINT_KEY, hint),
    },
    createAudioPlayer,
  };
}

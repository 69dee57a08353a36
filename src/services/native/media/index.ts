import AsyncStorage from '@react-native-async-storage/async-storage';
import { fetch } from 'expo/fetch';
import type { MediaServices } from '../../media';
import { createContentServices } from '../../media/contentServices';
import { bundledPackSource } from '../bundledPackSource';
import { createAudioPlayer } from './audioPlayer';
import { documentExchange } from './documentExchange';
import { expoCryptography } from './expoCryptography';
import { fileStorage } from './fileStorage';
import { deriveKey } from './keyDerivation';
import { passphraseHintStorage } from './passphraseHintStorage';

export function createNativeMediaServices(mediaUrl = process.env.EXPO_PUBLIC_MEDIA_URL): MediaServices {
  const cryptography = { ...expoCryptography, deriveKey };
  return {
    ...createContentServices({
      mediaUrl,
      fetch,
      fileStorage,
      cryptography,
      keyValueStorage: AsyncStorage,
      bundledSource: bundledPackSource,
    }),
    cryptography,
    documentExchange,
    passphraseHintStorage,
    createAudioPlayer,
  };
}

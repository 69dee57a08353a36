import { deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';
import type { PassphraseHintStorage } from '../../media/passphraseHintStorage';

const HINT_KEY = 'backupPassphraseHint';

export const passphraseHintStorage: PassphraseHintStorage = {
  readHint: async () => (await getItemAsync(HINT_KEY)) ?? '',
  writeHint: (hint) => (hint === '' ? deleteItemAsync(HINT_KEY) : setItemAsync(HINT_KEY, hint)),
};

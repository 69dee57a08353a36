import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { DocumentExchange } from '../../media/documentExchange';

export const documentExchange: DocumentExchange = {
  async shareJsonFile(fileName, text) {
    // The file stays in the cache, because an Android drive app reads it after the sheet has closed.
    const file = new File(Paths.cache, fileName);
    file.write(text);
    await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
  },
  async pickDocument() {
    // Android would copy a file of any size on the main thread, and can read its content URI without a copy.
    const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: Platform.OS === 'ios' });
    if (!assets) return null;

    const file = new File(assets[0].uri);
    return { sizeBytes: assets[0].size ?? file.size, readText: () => file.text() };
  },
};

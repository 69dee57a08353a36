import Clipboard from '@react-native-clipboard/clipboard';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../sharing';

export const sharing: Sharing = {
  async copyText(text) {
    Clipboard.setString(text);
  },
  async shareText(text) {
    await Share.share({ message: text });
  },
  async shareViewImage(viewRef) {
    // iOS returns a bare path, and Android a file URI.
    const imagePath = (await captureRef(viewRef, { format: 'png' })).replace('file://', '');
    await shareAsync(`file://${imagePath}`, { mimeType: 'image/png', UTI: 'public.png' });
  },
};

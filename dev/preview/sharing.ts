import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '@/services/sharing';

export function downloadFile(url: string, fileName: string): void {
  Object.assign(document.createElement('a'), { href: url, download: fileName }).click();
}

/** A browser download stands in for the share sheet. */
export const sharing: Sharing = {
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareText(text) {
    downloadFile(URL.createObjectURL(new Blob([text])), 'shared.txt');
  },
  async shareViewImage(viewRef) {
    downloadFile(await captureRef(viewRef, { format: 'png', result: 'data-uri' }), 'shared.png');
  },
};

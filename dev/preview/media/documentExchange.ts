import type { DocumentExchange } from '@/services/media/documentExchange';
import { downloadFile } from '../sharing';

export const documentExchange: DocumentExchange = {
  async shareJsonFile(fileName, text) {
    downloadFile(URL.createObjectURL(new Blob([text])), fileName);
  },
  pickDocument: () =>
    new Promise((resolve) => {
      const input = Object.assign(document.createElement('input'), { type: 'file' });
      input.oncancel = () => resolve(null);
      input.onchange = () => {
        const file = input.files?.[0];
        resolve(file ? { sizeBytes: file.size, readText: () => file.text() } : null);
      };
      input.click();
    }),
};

import { create } from 'zustand';
import type { Passage } from '@/lib/bible/passage';

export const usePassagePreviewStore = create<{ passage: Passage | null }>(() => ({ passage: null }));

/** Opens a sheet with the passage's text and a link to the reader. Null closes it. */
export function previewPassage(passage: Passage | null): void {
  usePassagePreviewStore.setState({ passage });
}

import type { ReactElement } from 'react';
import { VerseCard } from '@/components/bible/VerseCard';

const PREVIEW_VERSE = { book: 19, chapter: 119, verse: 105 };

export function FontPreview(): ReactElement {
  return <VerseCard passage={PREVIEW_VERSE} />;
}

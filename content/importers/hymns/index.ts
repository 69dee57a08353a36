import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { parse } from 'node-html-parser';
import { formatLyrics, type Hymn } from '@/lib/hymns/hymn';
import { buildHymnPackFiles } from '@/lib/hymns/hymnPack';
import { cleanArabicText, normalizeSearchText } from '@/lib/search/normalization';
import { formatDigits } from '@/lib/text/digits';
import type { PackImporter } from '../../packImporter';

/** The chorus and each verse are lists of projector slides. */
type SourceHymn = { title: string; verses: string[][]; chorus?: string[]; chorusFirst?: boolean };

const ARABIC_WORD_PATTERN = /\p{Script=Arabic}{2}/u;
const ID_LENGTH = 10;

export const importer: PackImporter = {
  sourceIds: ['hymns'],
  async buildPack(context) {
    const sourcePath = path.join(context.getSourceDirectory('hymns'), 'src', 'taraneemDB.json');
    const sourceHymns: SourceHymn[] = JSON.parse(readFileSync(sourcePath, 'utf8'));
    const arabicHymns = sourceHymns
      .map(convertHymn)
      .filter((hymn) => ARABIC_WORD_PATTERN.test(formatLyrics(hymn)));

    const collator = new Intl.Collator('ar');
    const getSortKey = ({ title }: Hymn): string => title.replace(/^\P{L}+/u, '') || 'ي';
    const hymns = [...new Map(arabicHymns.map((hymn) => [hymn.id, hymn])).values()].sort((first, second) =>
      collator.compare(getSortKey(first), getSortKey(second)),
    );
    return { recordCount: hymns.length, files: buildHymnPackFiles(hymns) };
  },
};

function convertHymn({ title, verses, chorus, chorusFirst }: SourceHymn): Hymn {
  const hymn = {
    title: joinSlides([title]),
    stanzas: verses.map(joinSlides).filter(Boolean),
    chorus: joinSlides(chorus ?? []) || undefined,
    isChorusFirst: chorusFirst || undefined,
  };
  return { id: createHymnId(formatLyrics(hymn)), ...hymn };
}

/** Favourites store this id, so it depends on the source's letters and not on its order. Duplicates share it. */
function createHymnId(lyrics: string): string {
  return createHash('sha256')
    .update(normalizeSearchText(lyrics).replaceAll(' ', ''))
    .digest('hex')
    .slice(0, ID_LENGTH);
}

function joinSlides(slides: string[]): string {
  const text = cleanArabicText(parse(slides.join('\n')).textContent).replace(/\[x\]|[_|\uFFFC]/g, ' ');
  const lines = text.split('\n').map((line) => line.replace(/\s+/g, ' ').trim());
  return formatDigits(lines.filter(Boolean).join('\n'));
}

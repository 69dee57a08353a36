import { readFileSync } from 'node:fs';
import path from 'node:path';
import { formatPassageId } from '@/lib/bible/passage';
import verseCounts from '@/lib/bible/verseCounts.json';
import { type CrossReferenceFile, getCrossReferenceFileName } from '@/lib/crossReferences/crossReferencePack';
import type { PackImporter } from '../../packImporter';
import { parseOsisRange, parseOsisVerse } from './osis';

type CrossReferenceRow = { source: string; target: string; voteCount: number };

export const importer: PackImporter = {
  sourceIds: ['openBible'],
  async buildPack(context) {
    // A negative count means that readers voted the reference irrelevant.
    const rows = readRows(context.getSourceDirectory('openBible'))
      .filter(({ voteCount }) => voteCount >= 0)
      .sort((first, second) => second.voteCount - first.voteCount);

    const books = verseCounts.map(createEmptyFile);
    for (const { source, target } of rows) {
      const { book, chapter, verse } = parseOsisVerse(source);
      const passageIds = books[book - 1][chapter - 1][verse - 1];
      const targetIds = parseOsisRange(target).map(formatPassageId);
      passageIds.push(...targetIds.filter((passageId) => !passageIds.includes(passageId)));
    }

    return {
      recordCount: books.flat(3).length,
      files: Object.fromEntries(books.map((file, index) => [getCrossReferenceFileName(index + 1), file])),
    };
  },
};

function createEmptyFile(chapterVerseCounts: number[]): CrossReferenceFile {
  return chapterVerseCounts.map((verseCount) => Array.from({ length: verseCount }, () => []));
}

function readRows(sourceDirectory: string): CrossReferenceRow[] {
  const [, ...lines] = readFileSync(path.join(sourceDirectory, 'cross_references.txt'), 'utf8')
    .trim()
    .split('\n');
  return lines.map((line) => {
    const [source, target, voteCount] = line.split('\t');
    return { source, target, voteCount: Number(voteCount) };
  });
}

import {
  listVerseLocations,
  parsePassageIdOrThrow,
  type Passage,
  type VerseLocation,
} from '@/lib/bible/passage';
import { type CrossReferenceFile, getCrossReferenceFileName } from '@/lib/crossReferences/crossReferencePack';
import type { PackReader } from '@/services/packReader';

export type VerseCrossReferences = { source: VerseLocation; targets: Passage[] };

/** Returns the verses of `passage` that have cross-references, each with its targets best voted first. */
export async function readCrossReferences(
  packReader: PackReader,
  passage: Passage,
): Promise<VerseCrossReferences[]> {
  const chapters = await packReader.readJson<CrossReferenceFile>(
    'crossReferences',
    getCrossReferenceFileName(passage.book),
  );
  return listVerseLocations(passage)
    .map((source) => ({
      source,
      targets: chapters[source.chapter - 1][source.verse - 1].map(parsePassageIdOrThrow),
    }))
    .filter(({ targets }) => targets.length > 0);
}

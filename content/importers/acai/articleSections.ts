import { containsVerse, parsePassageIdOrThrow, type Passage, type VerseLocation } from '@/lib/bible/passage';
import { type Block, getBlockText } from '@/lib/text/blocks';
import { convertToAsciiDigits } from '@/lib/text/digits';

const SECTION_NUMBER_PATTERN = /^(\p{N}{1,2}) ?[.–-] ?/u;

/** A list that starts later than this is part of the text, not a list of namesakes. */
const MAX_INTRODUCTION_BLOCK_COUNT = 3;

/**
 * The dictionary describes namesakes in the numbered sections of one article.
 * Returns the section that cites the most of `verses`, or nothing if none does or two of one article tie.
 */
export function selectArticleSection(articles: Block[][], verses: VerseLocation[]): Block[] {
  const candidates = articles.flatMap((blocks) => {
    const [best, runnerUp] = splitIntoSections(blocks)
      .map((section) => ({ section, citedCount: countCitedVerses(section, verses) }))
      .sort((first, second) => second.citedCount - first.citedCount);
    return best.citedCount > (runnerUp?.citedCount ?? 0) ? best : [];
  });
  return candidates.sort((first, second) => second.citedCount - first.citedCount)[0]?.section ?? [];
}

function splitIntoSections(blocks: Block[]): Block[][] {
  const starts: { index: number; sectionNumber: number }[] = [];
  blocks.forEach((block, index) => {
    const sectionNumber = getSectionNumber(block);
    if (sectionNumber > (starts.at(-1)?.sectionNumber ?? 0)) starts.push({ index, sectionNumber });
  });
  const hasOneSubject =
    starts.length === 0 || (starts[0].sectionNumber === 1 && starts[0].index > MAX_INTRODUCTION_BLOCK_COUNT);
  if (hasOneSubject) return [blocks];

  const sections = starts.map(({ index, sectionNumber }, position) => {
    const nextStart = starts.at(position + 1);
    // After a gap in the numbers, the following blocks may belong to a section whose opening is excluded.
    const precedesGap = nextStart !== undefined && nextStart.sectionNumber > sectionNumber + 1;
    return [
      removeSectionNumber(blocks[index]),
      ...(precedesGap ? [] : blocks.slice(index + 1, nextStart?.index)),
    ];
  });

  // Namesakes are introduced by their verses. The items of other lists, such as a river's sources, are not.
  const citingSections = sections.filter((section) => listCitedPassages(section).length > 0);
  return citingSections.length * 2 >= sections.length ? sections : [blocks];
}

/** Returns 0 for a block without a number. */
function getSectionNumber(block: Block): number {
  const [, digits = '0'] = SECTION_NUMBER_PATTERN.exec(getBlockText(block)) ?? [];
  return Number(convertToAsciiDigits(digits));
}

function removeSectionNumber(block: Block): Block {
  if (block.type !== 'paragraph') return { ...block, text: block.text.replace(SECTION_NUMBER_PATTERN, '') };
  const [opening, ...rest] = block.content;
  return typeof opening === 'string'
    ? { ...block, content: [opening.replace(SECTION_NUMBER_PATTERN, ''), ...rest] }
    : block;
}

function listCitedPassages(section: Block[]): Passage[] {
  return section
    .flatMap((block) => (block.type === 'paragraph' ? block.content : []))
    .flatMap((inline) => (typeof inline === 'string' ? [] : parsePassageIdOrThrow(inline.passageId)));
}

function countCitedVerses(section: Block[], verses: VerseLocation[]): number {
  const citedPassages = listCitedPassages(section);
  return verses.filter((verse) => citedPassages.some((passage) => containsVerse(passage, verse))).length;
}

import type { Block } from '@/lib/text/blocks';
import { HEADINGS, REVELATION_HYMN_PAGE_NUMBER, RUBRIC_PAGE_NUMBERS } from '../../data/holyWeek/pages';
import { createHeading, createParagraph, createRubric } from '../serviceText';
import { shortenPageTitle } from './headings';
import { type OrderStep, parseOrderOfService } from './orderOfService';
import type { Page } from './pages';
import { isReferenceLine, joinWrappedLines } from './paragraphs';

/** The texts that the book names but does not print. */
export type ScriptureBlocks = { psalm: Block[]; revelation: Block[] };

/** The first page is the order of service. */
export function convertService([orderPage, ...pages]: Page[], scripture: ScriptureBlocks): Block[] {
  return parseOrderOfService(orderPage, pages).flatMap((step) => convertStep(step, scripture));
}

function convertStep(step: OrderStep, scripture: ScriptureBlocks): Block[] {
  switch (step.type) {
    case 'rubric':
      return [createRubric(step.text)];
    case 'paschalPraise':
      return [createHeading('تسبحة البصخة'), createRubric('تُقال هنا تسبحة البصخة: ثوك تي تي جوم.')];
    case 'psalm':
      return [
        createHeading('المزمور'),
        createRubric(step.reference),
        createParagraph(`${step.openingWords}…`),
        ...scripture.psalm,
      ];
    case 'page': {
      const { number, title } = step.page;
      const heading = createHeading(HEADINGS[number] ?? shortenPageTitle(title));
      return [
        heading,
        ...convertPageBody(step.page),
        ...(number === REVELATION_HYMN_PAGE_NUMBER ? scripture.revelation : []),
      ];
    }
  }
}

export function convertPageBody({ number, lines, isWrapped }: Page): Block[] {
  const paragraphs = (isWrapped ? joinWrappedLines(lines) : lines).filter((text) => /[\p{L}\d]/u.test(text));
  return paragraphs.map((text) =>
    RUBRIC_PAGE_NUMBERS.includes(number) || isReferenceLine(text)
      ? createRubric(text)
      : createParagraph(text),
  );
}

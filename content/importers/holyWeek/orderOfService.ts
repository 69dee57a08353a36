import { CAPTIONS } from '../../data/holyWeek/pages';
import type { Page } from './pages';
import { joinWrappedLines } from './paragraphs';

export type OrderStep =
  | { type: 'page'; page: Page }
  | { type: 'paschalPraise' }
  | { type: 'psalm'; reference: string; openingWords: string }
  | { type: 'rubric'; text: string };

const OWN_TITLE = /^[^.]*لمخلصنا\sالصالح\./;
const PASCHAL_PRAISE = /^تسبحة\sالبصخة[ .]*$/m;
const PSALM_CAPTION = /^مزمور\s(?:الساعة|باكر)[^:]*:\s*(مز[\d\s:،؛-]+):\s(\D+)$/m;

/**
 * An order of service is instructions mixed with the captions of links, and each page replaces its caption.
 * Where the order is prose without captions, the pages follow it.
 */
export function parseOrderOfService(orderPage: Page, pages: Page[]): OrderStep[] {
  let remainingText = orderPage.lines.join('\n').replace(OWN_TITLE, '');
  if (!orderPage.hasCaptions) {
    return [
      ...parseInstructions(remainingText, orderPage.isWrapped),
      ...pages.map((page) => ({ type: 'page' as const, page })),
    ];
  }

  const steps: OrderStep[] = [];
  for (const page of pages) {
    const match = createCaptionPattern(page).exec(remainingText);
    if (!match) throw new Error(`page ${orderPage.number} must contain a caption for page ${page.number}`);
    steps.push(...parseInstructions(remainingText.slice(0, match.index), orderPage.isWrapped), {
      type: 'page',
      page,
    });
    remainingText = remainingText.slice(match.index + match[0].length);
  }
  return [...steps, ...parseInstructions(remainingText, orderPage.isWrapped)];
}

/** A caption begins and ends as the page's title does, but the references between often differ. It fills its last line. */
function createCaptionPattern({ number, title }: Page): RegExp {
  const fragments =
    number in CAPTIONS
      ? [CAPTIONS[number]]
      : [title.split(' ').slice(0, 2).join(' '), title.split(' ').slice(-2).join(' ')];
  const patterns = fragments.map((fragment) =>
    fragment.replace(/[.()[\]|]/g, '\\$&').replaceAll(' ', '\\s*'),
  );
  return new RegExp(`${patterns.join('[^]*?')}.*`);
}

function parseInstructions(text: string, isWrapped: boolean): OrderStep[] {
  const psalm = PSALM_CAPTION.exec(text);
  const match = psalm ?? PASCHAL_PRAISE.exec(text);
  if (match) {
    return [
      ...parseInstructions(text.slice(0, match.index), isWrapped),
      psalm
        ? { type: 'psalm', reference: psalm[1], openingWords: psalm[2].replaceAll('"', '') }
        : { type: 'paschalPraise' },
      ...parseInstructions(text.slice(match.index + match[0].length), isWrapped),
    ];
  }

  const lines = text.split('\n').filter((line) => /\p{L}/u.test(line));
  return (isWrapped ? joinWrappedLines(lines) : lines).map((line) => ({ type: 'rubric', text: line }));
}

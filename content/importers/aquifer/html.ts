import { HTMLElement, type Node, parse } from 'node-html-parser';
import type { Passage } from '@/lib/bible/passage';
import { parseReference } from '@/lib/bible/reference';
import { parseNumericRange, parseReferenceUrl } from './linkTargets';

/** Text with the passages that it links to. Plain text has none. */
export type TextRun = {
  text: string;
  passages: Passage[];
  /** The `referenceId` of the study note that the text links to. */
  noteId?: string;
};

export type SourceParagraph = {
  /** From 1, the outermost. Null for body text. */
  headingLevel: number | null;
  runs: TextRun[];
  linkedIds: string[];
};

const UNDERLINED_HEADING_LEVEL = 1;

/** Returns one item for each `p` and heading element, in document order. */
export function parseParagraphs(html: string): SourceParagraph[] {
  return parse(html)
    .querySelectorAll('h1, h2, h3, p')
    .map((element) => ({
      headingLevel: getHeadingLevel(element),
      runs: [{ text: getListMarker(element), passages: [] }, ...element.childNodes.flatMap(listTextRuns)],
      linkedIds: element
        .querySelectorAll('span, data')
        .flatMap(
          (link) => link.getAttribute('data-resourceId') ?? link.getAttribute('data-content-id') ?? [],
        ),
    }));
}

export function getParagraphText({ runs }: SourceParagraph): string {
  return runs.map((run) => run.text).join('');
}

/** Themes and profiles write their closing heading as an underlined paragraph. */
function getHeadingLevel(element: HTMLElement): number | null {
  if (element.tagName !== 'P') return Number(element.tagName.slice(1));
  return element.querySelector('u')?.text.trim() === element.text.trim() ? UNDERLINED_HEADING_LEVEL : null;
}

function getListMarker(element: HTMLElement): string {
  const item = element.parentNode;
  if (element.tagName !== 'P' || item.tagName !== 'LI' || item.firstElementChild !== element) return '';

  const list = item.parentNode;
  if (list.tagName !== 'OL') return '• ';
  return `${Number(list.getAttribute('start') ?? 1) + list.children.indexOf(item)}. `;
}

function listTextRuns(node: Node): TextRun[] {
  if (!(node instanceof HTMLElement)) return [{ text: node.text, passages: [] }];
  if (node.tagName === 'BR') return [{ text: ' ', passages: [] }];

  if (node.getAttribute('data-resourceType') === 'TyndaleStudyNotes') {
    return [{ text: node.text, passages: [], noteId: node.getAttribute('data-resourceId') }];
  }

  const passages = parseLinkTargets(node).filter((passage) => passage !== null);
  return passages.length > 0 ? [{ text: node.text, passages }] : node.childNodes.flatMap(listTextRuns);
}

function parseLinkTargets(element: HTMLElement): (Passage | null)[] {
  const { href, 'data-start-ref': startId, 'data-end-ref': endId } = element.attributes;
  if (href) return parseReferenceUrl(href);
  if (startId) return [parseNumericRange(startId, endId)];

  // Some references are marked as links but have no target.
  const lacksTarget = element.hasAttribute('data-bnType') && !element.hasAttribute('data-resourceId');
  return lacksTarget ? [parseReference(element.text)] : [];
}

import { readFileSync } from 'node:fs';
import path from 'node:path';
import corrections from '../../data/holyWeek/corrections.json';
import {
  CAPTIONED_PAGE_RANGES,
  LINE_SLICES,
  LINK_PAGE_NUMBERS,
  WRAPPED_PAGE_RANGE,
} from '../../data/holyWeek/pages';
import { applyCorrections } from '../corrections';

export type Page = {
  number: number;
  title: string;
  lines: string[];
  isWrapped: boolean;
  hasCaptions: boolean;
};

/** `t` is the title, `l` the Arabic lines and `u` the address of the scraped page. */
type SourcePage = { t: string; l: string[]; u: string };
type SourceBook = { days: { rows: { sections: SourcePage[] }[] }[] };

/** Each marker starts a second copy of the page's text in another layout. */
const SECOND_COPY_MARKER = /^\[نص خارج الجدول|^تنسيق مختلف/;

/** Coptic in a legacy font is stored as Latin letters. */
const LEGACY_COPTIC_AND_BULLETS = /\S*[A-Za-z]\S*|[+*←\uFFFD]/g;

/** The typist often wrote a final «اً» as «اّ» or «آ». */
const MISTYPED_TANWEEN = /(?<=\p{L}{2})(?:اّ|آ)(?![\p{L}\p{M}])/gu;

export function readPages(directory: string): Page[] {
  const book: SourceBook = JSON.parse(
    readFileSync(path.join(directory, 'preview-kiahk/pascha.json'), 'utf8'),
  );
  return applyCorrections(book, corrections)
    .days.flatMap(({ rows }) => rows.flatMap(({ sections }) => sections))
    .map(convertPage)
    .filter(({ number }) => Number.isInteger(number) && !LINK_PAGE_NUMBERS.includes(number));
}

function convertPage(page: SourcePage): Page {
  const number = Number(path.basename(page.u, '.html'));
  const lines = page.l.slice(...(LINE_SLICES[number] ?? [0]));
  const markerIndex = lines.findIndex((line) => SECOND_COPY_MARKER.test(line));
  return {
    number,
    title: page.t,
    lines: lines
      .slice(0, markerIndex < 0 ? undefined : markerIndex)
      .map((line) => line.replace(LEGACY_COPTIC_AND_BULLETS, '').replace(MISTYPED_TANWEEN, 'اً').trim()),
    isWrapped: isInRange(number, WRAPPED_PAGE_RANGE),
    hasCaptions: CAPTIONED_PAGE_RANGES.some((range) => isInRange(number, range)),
  };
}

function isInRange(pageNumber: number, [first, last]: readonly [number, number]): boolean {
  return pageNumber >= first && pageNumber <= last;
}

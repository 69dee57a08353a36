const SENTENCE_END = /[.؟!]$/;
const REFERENCE_START = /^\D{1,40}\d+ ?(?:[:،–-]|$)/;
const REFERENCE_CONTINUATION = /^(?:[:\d]|وص )/;
const MAX_REFERENCE_LENGTH = 70;

/** A line such as «حزقيال 43 : 5- 11». */
export function isReferenceLine(line: string): boolean {
  return REFERENCE_START.test(line) && line.length <= MAX_REFERENCE_LENGTH;
}

/** Rejoins hard-wrapped lines. A paragraph ends at a line that ends a sentence, and a reference stands alone. */
export function joinWrappedLines(lines: string[]): string[] {
  const paragraphs: string[] = [];
  for (const line of lines) {
    const lastIndex = paragraphs.length - 1;
    if (lastIndex < 0 || startsParagraph(line, paragraphs[lastIndex])) paragraphs.push(line);
    else paragraphs[lastIndex] += ` ${line}`;
  }
  return paragraphs;
}

function startsParagraph(line: string, previousText: string): boolean {
  if (isReferenceLine(previousText)) return !REFERENCE_CONTINUATION.test(line);
  if (isReferenceLine(line)) return true;
  const isSingleWord = !line.includes(' ');
  return SENTENCE_END.test(previousText) && !(isSingleWord && SENTENCE_END.test(line));
}

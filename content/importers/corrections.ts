/** Each key is a fault in a source, and its value is the replacement. */
export type Corrections = Record<string, string>;

/** Replaces each fault in the JSON text of `source`. Throws for a fault that the source does not contain. */
export function applyCorrections<T>(source: T, corrections: Corrections, { wholeWords = false } = {}): T {
  let json = JSON.stringify(source);
  for (const [fault, replacement] of Object.entries(corrections)) {
    const correctedJson = json.replaceAll(wholeWords ? createWholeWordPattern(fault) : fault, replacement);
    if (correctedJson === json) throw new Error(`source must contain the corrected text "${fault}"`);
    json = correctedJson;
  }
  return JSON.parse(json);
}

/** `words` must contain only letters, diacritics and spaces. */
function createWholeWordPattern(words: string): RegExp {
  return new RegExp(`(?<![\\p{L}\\p{M}])${words}(?![\\p{L}\\p{M}])`, 'gu');
}

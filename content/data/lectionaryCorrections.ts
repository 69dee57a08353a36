/** Replaces references of the katameros tables that number their verses unlike the `bible` pack. */
export const REFERENCE_CORRECTIONS: [pattern: RegExp, replacement: string][] = [
  // The sixth Friday of Lent reads all of Tobit, whose chapters are longer in our edition.
  [/68\.1:1-22\*.*/, '68.1:1-14:end'],
  // The second Sunday of Toba has the Septuagint's number for Psalm 84, and reads it with Psalm 65 as one.
  [/^19\.83:7@19\.65:2$/, '19.84:7*@+19.65:2'],
];

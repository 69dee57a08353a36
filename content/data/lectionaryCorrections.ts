/** Replacements for the faulty references of the katameros tables, in their notation. */
export const REFERENCE_CORRECTIONS: [pattern: string | RegExp, replacement: string][] = [
  // The sixth Friday of Lent reads all of Tobit, whose chapters are longer in our edition.
  [/68\.1:1-22\*.*/, '68.1:1-14:end'],

  // The second Sunday of Toba has the Septuagint's number for Psalm 84.
  ['19.83:7@19.65:2', '19.84:7*@+19.65:2'],

  // Mistyped digits, checked against copticchurch.net.
  ['19.88:7,18', '19.80:7,18'],
  ['44.22:7-24', '44.22:17-24'],

  // Prophecies of Lent that are broken in the middle, checked against the record of Coptic Reader in
  // "Coptic lectionary data from Light and Logos (andraws.net)".
  ['23.1:19-25*@+23.2:1-3', '23.1:19-2:3'],
  ['23.11:10-16@23.12:1-2', '23.11:10-12:2'],
  ['73.8:1-22*@+73.10:1-25', '73.8:1-10:1'],
  ['18.30:9-31*@+18.32:1-5', '18.30:9-32:5'],
];

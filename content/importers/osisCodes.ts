/** The OSIS codes of books 1 to 73. */
const OSIS_CODES =
  `Gen Exod Lev Num Deut Josh Judg Ruth 1Sam 2Sam 1Kgs 2Kgs 1Chr 2Chr Ezra Neh Esth Job Ps Prov
Eccl Song Isa Jer Lam Ezek Dan Hos Joel Amos Obad Jonah Mic Nah Hab Zeph Hag Zech Mal Matt Mark Luke John Acts
Rom 1Cor 2Cor Gal Eph Phil Col 1Thess 2Thess 1Tim 2Tim Titus Phlm Heb Jas 1Pet 2Pet 1John 2John 3John Jude Rev
Bar Tob Jdt 1Macc 2Macc Wis Sir`.split(/\s+/);

/** Returns 0 for a book that our Bible lacks. */
export function getBookByOsisCode(osisCode: string): number {
  return OSIS_CODES.indexOf(osisCode) + 1;
}

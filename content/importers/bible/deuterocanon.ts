import type { Verse } from '@/repository/verses';
import type { ImportContext } from '../../packImporter';
import { queryKatameros } from '../katameros';

/** Seven books, the additions to Esther, Psalms and Daniel, and Daniel 3:24-90 as book 74. */
const DEUTEROCANON_QUERY = `
  SELECT BookId AS book, Chapter AS chapter, Number AS verse, Text AS text FROM Verses
  WHERE BibleId = 3 AND (
    BookId BETWEEN 67 AND 73
    OR (BookId = 17 AND (Chapter > 10 OR (Chapter = 10 AND Number > 3)))
    OR (BookId = 19 AND Chapter = 151)
    OR (BookId = 27 AND Chapter > 12)
  )
  UNION ALL
  SELECT 74, 1, Number - 23, Text FROM Verses
  WHERE BibleId = 3 AND BookId = 27 AND Chapter = 3 AND Number BETWEEN 24 AND 90
`;

export async function readDeuterocanonVerses(context: ImportContext): Promise<Verse[]> {
  const rows = await queryKatameros<Verse>(context, DEUTEROCANON_QUERY);
  return rows.map((row) => ({ ...row, text: normalizeSpacing(row.text) }));
}

/** The source detaches the conjunction و from its word, which would hide «وقال» from a search. */
function normalizeSpacing(text: string): string {
  return text
    .trim()
    .replace(/\s+/g, ' ')
    .replace(/(^| )و /g, '$1و');
}

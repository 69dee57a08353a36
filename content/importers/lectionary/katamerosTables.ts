import type { RowId } from '@/lib/lectionary/lectionaryPack';
import type { Reading, ServiceId } from '@/lib/lectionary/readings';
import { REFERENCE_CORRECTIONS } from '../../data/lectionaryCorrections';
import type { ImportContext } from '../../packImporter';
import { queryKatameros } from '../katameros';
import { parseReadings } from './references';

export type LectionaryRow = { rowId: RowId; readings: Reading[] };

/** In service order. Despite their names, the P, C and X columns are the Pauline, the Catholic epistle and the Acts. */
const COLUMN_SERVICES = [
  ['V_Psalm_Ref', 'vespers'],
  ['V_Gospel_Ref', 'vespers'],
  ['Prophecy', 'matins'],
  ['M_Psalm_Ref', 'matins'],
  ['M_Gospel_Ref', 'matins'],
  ['P_Gospel_Ref', 'liturgy'],
  ['C_Gospel_Ref', 'liturgy'],
  ['X_Gospel_Ref', 'liturgy'],
  ['L_Psalm_Ref', 'liturgy'],
  ['L_Gospel_Ref', 'liturgy'],
] as const satisfies [string, ServiceId][];

type ReferenceColumn = (typeof COLUMN_SERVICES)[number][0];

type SourceRow = { firstKey: number; secondKey: number } & Partial<Record<ReferenceColumn, string | null>>;

/** Week 99 precedes Lent. Rows 52 and 53 are duplicates, and the Holy Week table replaces row 49, Palm Sunday. */
const LENT_QUERY = `
  SELECT IIF(Week = 99, 0, Week) AS firstKey, DayOfWeek AS secondKey, * FROM GreatLentReadings
  WHERE Id NOT IN (49, 52, 53)
`;

const TABLE_QUERIES = [
  ['annual', 'SELECT Month_Number AS firstKey, Day AS secondKey, * FROM AnnualReadings'],
  [
    'sunday',
    'SELECT Month_Number AS firstKey, Day AS secondKey, * FROM SundayReadings WHERE Month_Number <= 13',
  ],
  ['lent', LENT_QUERY],
  ['pentecost', 'SELECT Week AS firstKey, DayOfWeek AS secondKey, * FROM PentecostReadings'],
] as const;

export async function readKatamerosRows(context: ImportContext): Promise<LectionaryRow[]> {
  const rows: LectionaryRow[] = [];
  for (const [table, query] of TABLE_QUERIES) {
    for (const sourceRow of await queryKatameros<SourceRow>(context, query)) {
      rows.push({ rowId: [table, sourceRow.firstKey, sourceRow.secondKey], readings: parseRow(sourceRow) });
    }
  }
  return rows;
}

function parseRow(sourceRow: SourceRow): Reading[] {
  return COLUMN_SERVICES.flatMap(([column, service]) => {
    const references = sourceRow[column];
    return references ? parseReadings(service, correctReferences(references)) : [];
  });
}

function correctReferences(references: string): string {
  return REFERENCE_CORRECTIONS.reduce(
    (text, [pattern, replacement]) => text.replace(pattern, replacement),
    references,
  );
}

import path from 'node:path';
import type { ImportContext } from '../packImporter';
import { queryDatabase } from './sqlite';

export function queryKatameros<Row>(context: ImportContext, sql: string): Promise<Row[]> {
  return queryDatabase(
    path.join(context.getSourceDirectory('katameros'), 'Core', 'KatamerosDatabase.db'),
    sql,
  );
}

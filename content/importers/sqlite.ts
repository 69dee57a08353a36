import { readFileSync } from 'node:fs';
import initSqlJs from 'sql.js';

/** Runs one query against a SQLite file and returns its rows, keyed by column name. */
export async function queryDatabase<Row>(databasePath: string, sql: string): Promise<Row[]> {
  const { Database } = await initSqlJs();
  const database = new Database(readFileSync(databasePath));
  try {
    const statement = database.prepare(sql);
    const rows: Row[] = [];
    while (statement.step()) rows.push(statement.getAsObject() as Row);
    return rows;
  } finally {
    database.close();
  }
}

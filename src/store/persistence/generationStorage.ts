import type { KeyValueStorage } from '@/services/keyValueStorage';

/** A key without its generation prefix, and its text. */
export type Row = [key: string, text: string];

export type GenerationStorage = {
  readRows(): Promise<Row[]>;
  /** A null `text` removes the row. */
  writeRow(key: string, text: string | null): Promise<void>;
  /** Moves rows under the `unreadable/` prefix, where no later write or restore changes them. */
  quarantineRows(rows: Row[]): Promise<void>;
  /** Replaces every row or none, even if the process is killed. */
  replaceRows(rows: Row[]): Promise<void>;
};

const GENERATION_POINTER_KEY = 'generation';
const GENERATION_PREFIX_PATTERN = /^g\d+\//;

export async function openGenerationStorage(storage: KeyValueStorage): Promise<GenerationStorage> {
  let generation = Number((await storage.getItem(GENERATION_POINTER_KEY)) ?? 1);

  async function readGeneration(prefix: string): Promise<Row[]> {
    const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
    const rows = keys.length > 0 ? await storage.multiGet(keys) : [];
    return rows.map(([key, text]) => [key.slice(prefix.length), text ?? '']);
  }

  async function writeRows(prefix: string, rows: Row[]): Promise<void> {
    if (rows.length > 0) await storage.multiSet(rows.map(([key, text]) => [prefix + key, text]));
  }

  async function removeInactiveGenerations(): Promise<void> {
    const keys = (await storage.getAllKeys()).filter(
      (key) => GENERATION_PREFIX_PATTERN.test(key) && !key.startsWith(getPrefix(generation)),
    );
    if (keys.length > 0) await storage.multiRemove(keys);
  }

  function writeRow(key: string, text: string | null): Promise<void> {
    const prefixedKey = getPrefix(generation) + key;
    return text === null ? storage.removeItem(prefixedKey) : storage.setItem(prefixedKey, text);
  }

  return {
    readRows: () => readGeneration(getPrefix(generation)),
    writeRow,
    async quarantineRows(rows) {
      await writeRows(`unreadable/${Date.now()}/`, rows);
      await Promise.all(rows.map(([key]) => writeRow(key, null)));
    },
    async replaceRows(rows) {
      const nextPrefix = getPrefix(generation + 1);
      await removeInactiveGenerations();
      await writeRows(nextPrefix, rows);
      assertRowsWritten(rows, await readGeneration(nextPrefix));
      await storage.setItem(GENERATION_POINTER_KEY, String(generation + 1));
      generation += 1;

      // The replacement is complete. Rows that remain here are removed before the next one.
      await removeInactiveGenerations().catch(console.warn);
    },
  };
}

function getPrefix(generation: number): string {
  return `g${generation}/`;
}

function assertRowsWritten(expectedRows: Row[], actualRows: Row[]): void {
  const actualTexts = new Map(actualRows);
  const mismatchedRow = expectedRows.find(([key, text]) => actualTexts.get(key) !== text);
  if (mismatchedRow) throw new Error(`row "${mismatchedRow[0]}" differs from the text that was written`);
}

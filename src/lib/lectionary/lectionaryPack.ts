import type { Reading } from './readings';

/**
 * A table of the lectionary, followed by the key of one of its rows.
 * Weeks run from Monday to Sunday. Week 0 is the weekend before Lent, or Easter itself.
 */
export type RowId =
  | [table: 'annual', month: number, day: number]
  | [table: 'sunday', month: number, sundayNumber: number]
  | [table: 'lent' | 'pentecost', week: number, weekday: number]
  | [table: 'jonah' | 'pascha', easterOffset: number];

/** Readings in service order, by the result of `getRowKey`. */
export type LectionaryFile = Record<string, Reading[]>;

/** A paragraph on each feast and fast that the source explains, by its id. */
export type OccasionNotes = Partial<Record<string, string>>;

export const OCCASION_NOTES_FILE_NAME = 'notes';

export function getRowFileName([table, month]: RowId): string {
  return table === 'annual' ? `annual_${month}` : table;
}

export function getRowKey(rowId: RowId): string {
  return rowId.join('/');
}

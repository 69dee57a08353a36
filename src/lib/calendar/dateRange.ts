import { isValidIsoDate } from '../dates/isoDate';

export const MIN_YEAR = 1900;
export const MAX_YEAR = 2099;

export function isSupportedYear(year: number): boolean {
  return Number.isInteger(year) && year >= MIN_YEAR && year <= MAX_YEAR;
}

/** Accepts any text, such as a parameter of a link. */
export function isSupportedDate(text: string): boolean {
  return isValidIsoDate(text) && isSupportedYear(Number(text.slice(0, 4)));
}

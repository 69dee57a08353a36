import { formatNumber } from './digits';

export type PluralForms = {
  /** The whole phrase for 1, such as «آية واحدة». */
  one: string;
  /** The whole phrase for 2, such as «آيتان». */
  two: string;
  /** The noun after 3 to 10, such as «آيات». */
  few: string;
  /** The noun after 11 to 99, such as «يومًا». */
  many: string;
  /** The noun after 0, 100, 101, 102 and so on, such as «يوم». Defaults to `many`. */
  other?: string;
};

/** Follows the CLDR plural rules for Arabic. Hermes has no `Intl.PluralRules`. */
export function formatCount(count: number, forms: PluralForms): string {
  if (count === 1) return forms.one;
  if (count === 2) return forms.two;

  const remainder = count % 100;
  if (remainder >= 11) return `${formatNumber(count)} ${forms.many}`;
  if (remainder >= 3) return `${formatNumber(count)} ${forms.few}`;
  return `${formatNumber(count)} ${forms.other ?? forms.many}`;
}

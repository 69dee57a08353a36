const ARABIC_INDIC_DIGITS = '٠١٢٣٤٥٦٧٨٩';

/** Converts Arabic-Indic (U+0660) and Persian (U+06F0) digits. Both ranges start at a multiple of 16. */
export function convertToAsciiDigits(text: string): string {
  return text.replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Replaces each ASCII digit with its Arabic-Indic form, without grouping. */
export function formatDigits(value: number | string): string {
  return String(value).replace(/\d/g, (digit) => ARABIC_INDIC_DIGITS[Number(digit)]);
}

/** Formats an integer in Arabic-Indic digits with the Arabic thousands separator. */
export function formatNumber(value: number): string {
  return formatDigits(String(value).replace(/\B(?=(\d{3})+$)/g, '٬'));
}

const UNIT_SECONDS = { year: 31_536_000, month: 2_592_000, day: 86_400, hour: 3600, minute: 60 };

export type DurationUnit = keyof typeof UNIT_SECONDS;

/** Expresses `seconds` in the largest unit that fits, and at least in minutes. `count` is not rounded. */
export function convertToLargestUnit(seconds: number): { unit: DurationUnit; count: number } {
  const units = Object.keys(UNIT_SECONDS) as DurationUnit[];
  const unit = units.find((candidate) => seconds >= UNIT_SECONDS[candidate]) ?? 'minute';
  return { unit, count: seconds / UNIT_SECONDS[unit] };
}

/** A number is a duration in minutes. */
export type SleepOption = 'off' | 'endOfItem' | number;

/** Only a duration has an `endTimeMs`. */
export type SleepTimer = { option: SleepOption; endTimeMs?: number };

export const SLEEP_OPTIONS: SleepOption[] = ['off', 15, 30, 45, 60, 'endOfItem'];

const MILLISECONDS_PER_MINUTE = 60_000;

export function createSleepTimer(option: SleepOption, now: Date): SleepTimer {
  return typeof option === 'number'
    ? { option, endTimeMs: now.getTime() + option * MILLISECONDS_PER_MINUTE }
    : { option };
}

export function getRemainingMinutes(endTimeMs: number, now: Date): number {
  return Math.max(0, Math.ceil((endTimeMs - now.getTime()) / MILLISECONDS_PER_MINUTE));
}

/** The seven hours in the order of the Agpeya. Reminders store these ids, so they never change. */
export const HOUR_IDS = ['prime', 'terce', 'sext', 'none', 'vespers', 'compline', 'midnight'] as const;

export type HourId = (typeof HOUR_IDS)[number];

export type Hour = {
  /** The short name, such as «الثالثة». */
  name: string;
  /** The full name, such as «صلاة الساعة الثالثة». */
  title: string;
  /** Local time as `HH:mm`. */
  defaultTime: string;
};

export const HOURS: Record<HourId, Hour> = {
  prime: { name: 'باكر', title: 'صلاة باكر', defaultTime: '06:00' },
  terce: { name: 'الثالثة', title: 'صلاة الساعة الثالثة', defaultTime: '09:00' },
  sext: { name: 'السادسة', title: 'صلاة الساعة السادسة', defaultTime: '12:00' },
  none: { name: 'التاسعة', title: 'صلاة الساعة التاسعة', defaultTime: '15:00' },
  vespers: { name: 'الغروب', title: 'صلاة الغروب', defaultTime: '17:00' },
  compline: { name: 'النوم', title: 'صلاة النوم', defaultTime: '18:00' },
  midnight: { name: 'نصف الليل', title: 'صلاة نصف الليل', defaultTime: '00:00' },
};

/** The monks' prayer between Compline and Midnight. It has no set time. */
export const VEIL = { id: 'veil', name: 'الستار', title: 'صلاة الستار' } as const;

/** Prime is prayed on waking, so it is offered before its default time. */
const PRIME_START_HOUR = 4;

/** Returns the hour that began most recently on the device's clock. */
export function getCurrentHourId(instant: Date): HourId {
  const clockHour = instant.getHours();
  if (clockHour < PRIME_START_HOUR) return 'midnight';

  const startedHourIds = HOUR_IDS.filter(
    (hourId) => hourId !== 'midnight' && Number.parseInt(HOURS[hourId].defaultTime, 10) <= clockHour,
  );
  return startedHourIds.at(-1) ?? 'prime';
}

import { subHours } from 'date-fns/subHours';
import { Timestamp } from 'firebase-admin/firestore';

export function getPastTimestamp(ageHours: number): Timestamp {
  return Timestamp.fromDate(subHours(new Date(), ageHours));
}

import type { IsoDate } from '@/lib/dates/isoDate';
import { planProgressSchema } from '@/lib/plan/progress';
import { createValueStore } from '../persistence';

/** Null until the user starts the plan. */
export const planProgressStore = createValueStore(
  { name: 'planProgress', version: 1, schema: planProgressSchema.nullable(), isBackedUp: true },
  null,
);

export function startPlan(startDate: IsoDate): void {
  planProgressStore.setValue({ startDate, doneDays: [] });
}

export function setPlanDayDone(day: number, isDone: boolean): void {
  const progress = planProgressStore.getValue();
  if (!progress) throw new Error(`day ${day} cannot be marked before the plan is started`);

  const otherDays = progress.doneDays.filter((doneDay) => doneDay !== day);
  planProgressStore.setValue({ ...progress, doneDays: isDone ? [...otherDays, day] : otherDays });
}

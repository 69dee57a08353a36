import type { UseQueryResult } from '@tanstack/react-query';
import { getPlanStatus, type PlanProgress, type PlanStatus } from '@/lib/plan/progress';
import { type PlanDays, readPlanDays } from '@/repository/plan';
import { useStoredValue } from '@/store/persistence';
import { planProgressStore } from '@/store/plan/progress';
import { useCurrentDate } from '../useClock';
import { usePackQuery } from '../usePackQuery';

export type Plan = PlanProgress & PlanStatus;

/** Returns null until the plan is started. */
export function usePlan(): Plan | null {
  const progress = useStoredValue(planProgressStore);
  const currentDate = useCurrentDate();
  return progress && { ...progress, ...getPlanStatus(progress, currentDate) };
}

export function usePlanDays(): UseQueryResult<PlanDays> {
  return usePackQuery(['planDays'], readPlanDays);
}

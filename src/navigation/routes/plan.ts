import { PlanDayScreen } from '@/screens/plan/PlanDayScreen';
import { PlanScreen } from '@/screens/plan/PlanScreen';

export const planRoutes = {
  Plan: { screen: PlanScreen, linking: 'plan' },
  PlanDay: { screen: PlanDayScreen, linking: 'plan/:day' },
};

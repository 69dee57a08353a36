import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import type { ReactElement } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { planStrings } from '@/constants/strings/plan';
import { usePlan, usePlanDays } from '@/hooks/plan/usePlan';

/** Home's row: today's reading with the progress, or an invitation to start. */
export function PlanRow(): ReactElement {
  const navigation = useNavigation();
  const plan = usePlan();
  const { data: days } = usePlanDays();
  if (!plan || !days) {
    return (
      <ListRow
        icon={CalendarCheck}
        title={planStrings.title}
        subtitle={planStrings.invitation}
        onPress={() => navigation.navigate('Plan')}
      />
    );
  }

  const isTodayDone = plan.doneDays.includes(plan.currentDay);
  return (
    <>
      <ListRow
        icon={CalendarCheck}
        title={`${planStrings.title}: ${planStrings.formatPercentage(plan.percentage)}`}
        subtitle={isTodayDone ? planStrings.todayDone : planStrings.formatPassages(days[plan.currentDay - 1])}
        onPress={() =>
          isTodayDone
            ? navigation.navigate('Plan')
            : navigation.navigate('PlanDay', { day: String(plan.currentDay) })
        }
      />
      <YStack paddingHorizontal={16} paddingBottom={12}>
        <ProgressBar label={planStrings.percentageLabel} fraction={plan.percentage / 100} />
      </YStack>
    </>
  );
}

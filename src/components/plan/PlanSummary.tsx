import { useNavigation } from '@react-navigation/native';
import { XStack } from '@tamagui/stacks';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Flame from 'lucide-react-native/icons/flame';
import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { planStrings } from '@/constants/strings/plan';
import type { Plan } from '@/hooks/plan/usePlan';
import { formatDigits } from '@/lib/text/digits';

export function PlanSummary({ plan }: { plan: Plan }): ReactElement {
  const navigation = useNavigation();
  const isTodayDone = plan.doneDays.includes(plan.currentDay);
  return (
    <Card>
      <XStack flexWrap="wrap" alignItems="center" justifyContent="space-between">
        <AppText variant="heading" color="primary">
          {planStrings.formatPercentage(plan.percentage)}
        </AppText>
        <XStack alignItems="center" gap={4}>
          <Icon icon={Flame} size={18} color="warning" />
          <AppText
            variant="small"
            color="secondaryText"
          >{`${planStrings.streakLabel}: ${formatDigits(plan.streakDayCount)}`}</AppText>
        </XStack>
      </XStack>
      <ProgressBar label={planStrings.percentageLabel} fraction={plan.percentage / 100} />
      <Button
        label={isTodayDone ? planStrings.todayDone : planStrings.readToday}
        icon={isTodayDone ? CircleCheck : undefined}
        variant={isTodayDone ? 'secondary' : 'primary'}
        onPress={() => navigation.navigate('PlanDay', { day: String(plan.currentDay) })}
      />
    </Card>
  );
}

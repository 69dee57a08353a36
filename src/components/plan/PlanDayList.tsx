import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { Banner } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList } from '@/components/ui/VirtualList';
import { SCREEN_MARGIN } from '@/constants/layout';
import { planStrings } from '@/constants/strings/plan';
import type { Plan } from '@/hooks/plan/usePlan';
import { formatGregorianMonthDay } from '@/lib/calendar/dateFormat';
import { getPlanDayDate } from '@/lib/plan/progress';
import type { PlanDays } from '@/repository/plan';
import { setPlanDayDone } from '@/store/plan/progress';
import { PlanSummary } from './PlanSummary';

export function PlanDayList({ plan, days }: { plan: Plan; days: PlanDays }): ReactElement {
  const navigation = useNavigation();

  function openDay(day: number): void {
    navigation.navigate('PlanDay', { day: String(day) });
  }

  return (
    <VirtualList
      isFullWidth
      data={days}
      ListHeaderComponent={
        <YStack paddingHorizontal={SCREEN_MARGIN} paddingBottom={8} gap={8}>
          <PlanSummary plan={plan} />
          {plan.missedDays.length > 0 && (
            <Banner
              tone="warning"
              message={planStrings.formatMissedDays(plan.missedDays.length)}
              action={{ label: planStrings.catchUp, onPress: () => openDay(plan.missedDays[0]) }}
            />
          )}
        </YStack>
      }
      renderItem={({ item, index }) => (
        <PlanDayRow plan={plan} day={index + 1} passageIds={item} onOpen={openDay} />
      )}
    />
  );
}

type PlanDayRowProps = { plan: Plan; day: number; passageIds: string[]; onOpen(day: number): void };

function PlanDayRow({ plan, day, passageIds, onOpen }: PlanDayRowProps): ReactElement {
  const isDone = plan.doneDays.includes(day);
  const titleParts = [
    planStrings.formatDay(day),
    `(${formatGregorianMonthDay(getPlanDayDate(plan.startDate, day))})`,
    plan.missedDays.includes(day) && planStrings.missed,
  ];

  return (
    <YStack
      backgroundColor={day === plan.currentDay ? 'card' : 'transparent'}
      borderBottomWidth={1}
      borderColor="border"
    >
      <ListRow
        title={titleParts.filter(Boolean).join(' ')}
        subtitle={planStrings.formatPassages(passageIds)}
        onPress={() => onOpen(day)}
        trailing={
          <Touchable
            role="checkbox"
            aria-checked={isDone}
            label={planStrings.formatDayDone(day)}
            onPress={() => setPlanDayDone(day, !isDone)}
            style={{ padding: 11 }}
          >
            <Icon
              icon={isDone ? CircleCheck : Circle}
              size={26}
              color={isDone ? 'success' : 'controlBorder'}
            />
          </Touchable>
        }
      />
    </YStack>
  );
}

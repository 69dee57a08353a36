import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { type ReactElement, useState } from 'react';
import { DatePickerSheet } from '@/components/calendar/DatePickerSheet';
import { Screen } from '@/components/layout/Screen';
import { ScrollBody } from '@/components/layout/ScrollBody';
import { PlanDayList } from '@/components/plan/PlanDayList';
import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconButton } from '@/components/ui/IconButton';
import { MessageState } from '@/components/ui/MessageState';
import { QueryState } from '@/components/ui/QueryState';
import { planStrings } from '@/constants/strings/plan';
import { usePlan, usePlanDays } from '@/hooks/plan/usePlan';
import { useCurrentDate } from '@/hooks/useClock';
import { formatGregorianDate } from '@/lib/calendar/dateFormat';
import type { IsoDate } from '@/lib/dates/isoDate';
import { startPlan } from '@/store/plan/progress';

export function PlanScreen(): ReactElement {
  const plan = usePlan();
  const daysQuery = usePlanDays();
  const currentDate = useCurrentDate();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [restartDate, setRestartDate] = useState<IsoDate | null>(null);

  const invitation = (
    <ScrollBody>
      <MessageState icon={CalendarCheck} title={planStrings.invitation} hint={planStrings.invitationHint} />
      <Button label={planStrings.startToday} onPress={() => startPlan(currentDate)} />
      <Button variant="plain" label={planStrings.chooseStartDate} onPress={() => setIsPickerOpen(true)} />
    </ScrollBody>
  );

  return (
    <Screen
      title={planStrings.title}
      actions={
        plan && (
          <IconButton
            icon={RotateCcw}
            label={planStrings.restart.title}
            onPress={() => setIsPickerOpen(true)}
          />
        )
      }
    >
      <QueryState query={daysQuery}>
        {(days) => (plan ? <PlanDayList plan={plan} days={days} /> : invitation)}
      </QueryState>
      {isPickerOpen && (
        <DatePickerSheet
          date={currentDate}
          onSelect={plan ? setRestartDate : startPlan}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
      {restartDate !== null && (
        <ConfirmSheet
          title={planStrings.restart.title}
          message={planStrings.restart.formatMessage(formatGregorianDate(restartDate))}
          confirmLabel={planStrings.restart.confirmLabel}
          onConfirm={() => {
            startPlan(restartDate);
            setRestartDate(null);
          }}
          onClose={() => setRestartDate(null)}
        />
      )}
    </Screen>
  );
}

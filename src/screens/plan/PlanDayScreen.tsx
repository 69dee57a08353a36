import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactElement } from 'react';
import { DocumentReader } from '@/components/reader/DocumentReader';
import { Button } from '@/components/ui/Button';
import { planStrings } from '@/constants/strings/plan';
import { usePlan } from '@/hooks/plan/usePlan';
import { usePackQuery } from '@/hooks/usePackQuery';
import { loadPlanDayBlocks } from '@/repository/plan';
import { setPlanDayDone } from '@/store/plan/progress';
import { showToast } from '@/store/toast';

export function PlanDayScreen({ route }: StaticScreenProps<{ day: string }>): ReactElement {
  const day = Number(route.params.day);
  const query = usePackQuery(['planDay', day], (packReader) => loadPlanDayBlocks(packReader, day));
  return (
    <DocumentReader
      documentId={`plan/${day}`}
      title={query.data ? planStrings.formatDay(day) : planStrings.title}
      blocks={query}
      listFooter={<DoneButton day={day} />}
    />
  );
}

function DoneButton({ day }: { day: number }): ReactElement | null {
  const navigation = useNavigation();
  const plan = usePlan();
  if (!plan) return null;
  if (plan.doneDays.includes(day))
    return (
      <Button variant="plain" label={planStrings.markNotDone} onPress={() => setPlanDayDone(day, false)} />
    );

  function completeDay(): void {
    setPlanDayDone(day, true);
    showToast(planStrings.formatDayDone(day));
    navigation.goBack();
  }

  return <Button icon={CircleCheck} label={planStrings.markDone} onPress={completeDay} />;
}

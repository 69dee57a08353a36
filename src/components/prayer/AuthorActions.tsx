import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { ButtonRow } from '@/components/network/ButtonRow';
import { Button } from '@/components/ui/Button';
import { prayerStrings } from '@/constants/strings/prayer';
import { useServerAction } from '@/hooks/network/useServerAction';
import type { PrayerRequest } from '@/lib/network/records';
import { callFunction } from '@/repository/firestore/writes';

export function AuthorActions({ request }: { request: PrayerRequest }): ReactElement {
  const navigation = useNavigation();
  const { runAction: setAnswered, isPending } = useServerAction(({ functions }, isAnswered: boolean) =>
    callFunction(functions, 'setRequestAnswered', { requestId: request.id, isAnswered }),
  );
  const isOpen = request.status === 'open';

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        icon={Plus}
        label={prayerStrings.updates.add}
        onPress={() => navigation.navigate('AddRequestUpdate', { requestId: request.id })}
      />
      <Button
        variant="secondary"
        icon={isOpen ? Check : RotateCcw}
        label={isOpen ? prayerStrings.request.markAnswered : prayerStrings.request.reopen}
        isBusy={isPending}
        onPress={() => setAnswered(isOpen)}
      />
    </ButtonRow>
  );
}

import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { prayerStrings } from '@/constants/strings/prayer';
import { useMemberGuard } from '@/hooks/account/useMemberGuard';

export function ComposeButton({ circleId }: { circleId?: string }): ReactElement {
  const navigation = useNavigation();
  const runAsMember = useMemberGuard();
  return (
    <Button
      icon={PenLine}
      label={prayerStrings.newRequest}
      onPress={() =>
        runAsMember(() => navigation.navigate('ComposeRequest', circleId ? { circleId } : undefined))
      }
    />
  );
}

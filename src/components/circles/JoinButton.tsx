import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { circlesStrings } from '@/constants/strings/circles';
import { useJoinCircle } from '@/hooks/circles/useJoinCircle';

export function JoinButton({ circleId }: { circleId: string }): ReactElement {
  const { runAction: joinCircle, isPending } = useJoinCircle();
  return (
    <Button
      variant="secondary"
      label={circlesStrings.join}
      isBusy={isPending}
      onPress={() => joinCircle(circleId)}
    />
  );
}

import type { ReactElement } from 'react';
import { AppText } from '@/components/ui/AppText';
import { formatElapsedTime } from '@/constants/strings/network';
import { useClock } from '@/hooks/useClock';

/** `since` is in epoch milliseconds. */
export function ElapsedTime({ since }: { since: number }): ReactElement {
  const text = useClock((now) => formatElapsedTime((now.getTime() - since) / 1000));
  return (
    <AppText variant="caption" color="mutedText">
      {text}
    </AppText>
  );
}

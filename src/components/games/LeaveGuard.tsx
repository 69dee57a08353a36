import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { gameStrings } from '@/constants/strings/games';
import { useLeavePrompt } from '@/hooks/useLeavePrompt';

/** While mounted, asks before the screen is closed. */
export function LeaveGuard(): ReactElement | undefined {
  const prompt = useLeavePrompt(true);
  return prompt && <ConfirmSheet {...gameStrings.leave} {...prompt} />;
}

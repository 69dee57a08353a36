import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

export type LeavePrompt = { onConfirm(): void; onClose(): void };

/** Blocks leaving the screen while `isEnabled`. Returns a prompt while an action awaits confirmation. */
export function useLeavePrompt(isEnabled: boolean): LeavePrompt | undefined {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  if (!blockedAction) return undefined;

  return {
    onConfirm() {
      setBlockedAction(undefined);
      navigation.dispatch(blockedAction);
    },
    onClose: () => setBlockedAction(undefined),
  };
}

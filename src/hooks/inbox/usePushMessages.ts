import { useEffect, useEffectEvent } from 'react';
import { useMessageNotifier } from '@/hooks/reminders/useMessageNotifier';
import type { Unsubscribe } from '@/lib/network/liveSource';
import { useServices } from '@/providers/ServicesProvider';
import { useUid } from '@/store/network/session';

/** Shows each message that the push gateway delivers as a notification. */
export function usePushMessages(isEnabled: boolean): void {
  const { pushGateway } = useServices();
  const uid = useUid();
  const notifyMessage = useEffectEvent(useMessageNotifier());

  useEffect(() => {
    if (!isEnabled) return;
    let isActive = true;
    let unsubscribe: Unsubscribe | undefined;

    pushGateway.registerDevice().then(
      () => {
        if (isActive) unsubscribe = pushGateway.onMessage((message) => notifyMessage(message));
      },
      (error: unknown) => console.warn('push registration failed', error),
    );
    return () => {
      isActive = false;
      unsubscribe?.();
    };
  }, [isEnabled, pushGateway, uid]);
}

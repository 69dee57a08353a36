import type { ReactElement } from 'react';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { type MemberClients, useServerAction } from '@/hooks/network/useServerAction';
import { showToast } from '@/store/toast';

type ConfirmActionSheetProps = {
  texts: { title: string; message: string; confirmLabel: string; successMessage: string };
  write(clients: MemberClients): Promise<unknown>;
  onSuccess?(): void;
  onClose(): void;
};

/** Asks before a write that cannot be undone, and stays open until the server accepts it. */
export function ConfirmActionSheet({
  texts,
  write,
  onSuccess,
  onClose,
}: ConfirmActionSheetProps): ReactElement {
  const { runAction, isPending } = useServerAction(write, {
    onSuccess() {
      showToast(texts.successMessage);
      onClose();
      onSuccess?.();
    },
  });
  return <ConfirmSheet {...texts} isBusy={isPending} onConfirm={runAction} onClose={onClose} />;
}

import type { ReactElement, ReactNode } from 'react';
import { commonStrings } from '@/constants/strings/common';
import { AppText } from './AppText';
import { Button } from './Button';
import { Sheet } from './Sheet';

type ConfirmSheetProps = {
  title: string;
  message: string;
  confirmLabel: string;
  isBusy?: boolean;
  onConfirm(): void;
  onClose(): void;
  /** Details above the message. */
  children?: ReactNode;
};

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      {children}
      <AppText color="secondaryText">{message}</AppText>
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={commonStrings.cancel} variant="plain" onPress={onClose} />
    </Sheet>
  );
}

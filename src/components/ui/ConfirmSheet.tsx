import type { ReactElement } from 'react';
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
};

/** Asks before an action that cannot be undone. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  isBusy,
  onConfirm,
  onClose,
}: ConfirmSheetProps): ReactElement {
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText color="secondaryText">{message}</AppText>
      <Button label={confirmLabel} variant="danger" isBusy={isBusy} onPress={onConfirm} />
      <Button label={commonStrings.cancel} variant="plain" onPress={onClose} />
    </Sheet>
  );
}

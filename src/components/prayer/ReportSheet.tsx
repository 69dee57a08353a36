import { type ReactElement, useState } from 'react';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Grid, GridCell } from '@/components/ui/GridCell';
import { Sheet } from '@/components/ui/Sheet';
import { prayerStrings } from '@/constants/strings/prayer';
import { useServerAction } from '@/hooks/network/useServerAction';
import type { ReportTarget } from '@/lib/backend/callables';
import { REPORT_REASONS, type ReportReason } from '@/lib/prayer/inputs';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

const strings = prayerStrings.report;

export function ReportSheet({ target, onClose }: { target: ReportTarget; onClose(): void }): ReactElement {
  const [selectedReason, setSelectedReason] = useState<ReportReason | null>(null);
  const { runAction: sendReport, isPending } = useServerAction(
    ({ functions }, reason: ReportReason) => callFunction(functions, 'reportContent', { ...target, reason }),
    {
      onSuccess() {
        showToast(strings.sent);
        onClose();
      },
    },
  );

  return (
    <Sheet title={strings.title} onClose={onClose}>
      <AppText color="secondaryText">{strings.question}</AppText>
      <Grid role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <GridCell
            key={reason}
            label={strings.reasons[reason]}
            columnCount={1}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          >
            <AppText style={{ paddingHorizontal: 14 }}>{strings.reasons[reason]}</AppText>
          </GridCell>
        ))}
      </Grid>
      <Button
        label={strings.submit}
        disabled={selectedReason === null}
        isBusy={isPending}
        onPress={() => selectedReason && sendReport(selectedReason)}
      />
    </Sheet>
  );
}

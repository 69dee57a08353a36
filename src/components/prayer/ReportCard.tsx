import { XStack, YStack } from '@tamagui/stacks';
import { type ReactElement, useState } from 'react';
import { ButtonRow } from '@/components/network/ButtonRow';
import { ConfirmActionSheet } from '@/components/network/ConfirmActionSheet';
import { ElapsedTime } from '@/components/network/ElapsedTime';
import { AppText } from '@/components/ui/AppText';
import { Badge } from '@/components/ui/Badge';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { prayerStrings } from '@/constants/strings/prayer';
import { useServerAction } from '@/hooks/network/useServerAction';
import type { ReportGroup } from '@/lib/network/reportGroups';
import { callFunction } from '@/repository/firestore/writes';
import { showToast } from '@/store/toast';

const strings = prayerStrings.moderation;

export function ReportCard({ group }: { group: ReportGroup }): ReactElement {
  const { requestId, commentId, reasons, versions, createdAt } = group;
  const [isRemoving, setIsRemoving] = useState(false);
  const { runAction: restoreContent, isPending } = useServerAction(
    ({ functions }) =>
      callFunction(functions, 'resolveReports', { requestId, commentId, decision: 'restore' }),
    { onSuccess: () => showToast(strings.restored) },
  );

  return (
    <Card testID="report-card" gap={12}>
      <XStack flexWrap="wrap" gap={8} alignItems="center">
        <AppText variant="label">
          {commentId === null ? strings.request : strings.comment}،{' '}
          {strings.formatReportCount(reasons.length)}
        </AppText>
        <ElapsedTime since={createdAt} />
      </XStack>
      {versions.map(({ title, body }, index) => (
        <YStack key={index}>
          <AppText variant="strong">{title}</AppText>
          <AppText color="secondaryText">{body}</AppText>
        </YStack>
      ))}
      <XStack flexWrap="wrap" gap={6}>
        {[...new Set(reasons)].map((reason) => (
          <Badge key={reason} tone="warning" label={prayerStrings.report.reasons[reason]} />
        ))}
      </XStack>
      <ButtonRow>
        <Button variant="secondary" label={strings.restore} isBusy={isPending} onPress={restoreContent} />
        <Button variant="danger" label={strings.removal.title} onPress={() => setIsRemoving(true)} />
      </ButtonRow>
      {isRemoving && (
        <ConfirmActionSheet
          texts={strings.removal}
          write={({ functions }) =>
            callFunction(functions, 'resolveReports', { requestId, commentId, decision: 'remove' })
          }
          onClose={() => setIsRemoving(false)}
        />
      )}
    </Card>
  );
}

import { XStack } from '@tamagui/stacks';
import Copy from 'lucide-react-native/icons/copy';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Share2 from 'lucide-react-native/icons/share-2';
import { type ReactElement, useState } from 'react';
import { ConfirmActionSheet } from '@/components/network/ConfirmActionSheet';
import { ActionButton, ActionRow } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { COMPACT_MAX_FONT_SCALE } from '@/constants/layout';
import { circlesStrings } from '@/constants/strings/circles';
import { commonStrings } from '@/constants/strings/common';
import { useInviteCode } from '@/hooks/circles/useCircles';
import { useSharing } from '@/hooks/useSharing';
import { buildInviteLink } from '@/lib/circles/inviteCode';
import type { Circle } from '@/lib/network/records';
import { callFunction } from '@/repository/firestore/writes';

const strings = circlesStrings.invite;

/** Only for the circle's owner. */
export function InviteCard({ circle }: { circle: Circle }): ReactElement | null {
  const { data: inviteCode } = useInviteCode(circle.id);
  const { copyText, shareText } = useSharing();
  const [isRegenerating, setIsRegenerating] = useState(false);
  if (!inviteCode) return null;

  const invitation = strings.formatMessage(circle.name, inviteCode, buildInviteLink(inviteCode));
  return (
    <Card paddingVertical={12}>
      <XStack flexWrap="wrap" columnGap={12} alignItems="center" justifyContent="space-between">
        <AppText variant="label" color="secondaryText">
          {strings.code}
        </AppText>
        <AppText
          testID="invite-code"
          variant="title"
          color="primary"
          selectable
          maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
          style={{ letterSpacing: 4 }}
        >
          {inviteCode}
        </AppText>
      </XStack>
      <ActionRow>
        <ActionButton icon={Share2} label={commonStrings.share} onPress={() => shareText(invitation)} />
        <ActionButton icon={Copy} label={commonStrings.copy} onPress={() => copyText(inviteCode)} />
        <ActionButton
          icon={RefreshCw}
          label={strings.regeneration.title}
          onPress={() => setIsRegenerating(true)}
        />
      </ActionRow>
      {isRegenerating && (
        <ConfirmActionSheet
          texts={strings.regeneration}
          write={({ functions }) => callFunction(functions, 'regenerateInviteCode', { circleId: circle.id })}
          onClose={() => setIsRegenerating(false)}
        />
      )}
    </Card>
  );
}

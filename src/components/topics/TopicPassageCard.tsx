import { XStack } from '@tamagui/stacks';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { PassageCard } from '@/components/bible/PassageCard';
import { IconButton } from '@/components/ui/IconButton';
import { commonStrings } from '@/constants/strings/common';
import { useVerseFormatter } from '@/hooks/bible/usePassageText';
import { useSharing } from '@/hooks/useSharing';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatQuotation } from '@/lib/bible/referenceFormat';

type TopicPassageCardProps = { passageId: string; text: string };

export function TopicPassageCard({ passageId, text }: TopicPassageCardProps): ReactElement {
  const sharing = useSharing();
  const formatVerse = useVerseFormatter();
  const passage = parsePassageIdOrThrow(passageId);
  const quotation = formatQuotation(formatVerse(text), passage);
  return (
    <PassageCard passage={passage} text={text}>
      <XStack justifyContent="flex-end" margin={-10}>
        <IconButton
          icon={Copy}
          size={18}
          label={commonStrings.copy}
          onPress={() => sharing.copyText(quotation)}
        />
        <IconButton
          icon={Share2}
          size={18}
          label={commonStrings.share}
          onPress={() => sharing.shareText(quotation)}
        />
      </XStack>
    </PassageCard>
  );
}

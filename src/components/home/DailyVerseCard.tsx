import BookOpen from 'lucide-react-native/icons/book-open';
import Copy from 'lucide-react-native/icons/copy';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { VerseCard } from '@/components/bible/VerseCard';
import { IconButton } from '@/components/ui/IconButton';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { usePassageText } from '@/hooks/bible/usePassageText';
import { useCurrentDate } from '@/hooks/useClock';
import { useSharing } from '@/hooks/useSharing';
import { getDailyVerse } from '@/lib/bible/dailyVerse';
import { formatQuotation } from '@/lib/bible/referenceFormat';

export function DailyVerseCard(): ReactElement {
  const sharing = useSharing();
  const openPassage = useOpenPassage();
  const passage = getDailyVerse(useCurrentDate());
  const { data: text } = usePassageText(passage);

  const actions = text !== undefined && (
    <>
      <IconButton
        icon={Share2}
        label={commonStrings.share}
        onPress={() => sharing.shareText(formatQuotation(text, passage))}
      />
      <IconButton
        icon={Copy}
        label={commonStrings.copy}
        onPress={() => sharing.copyText(formatQuotation(text, passage))}
      />
      <IconButton icon={BookOpen} label={bibleStrings.openInBible} onPress={() => openPassage(passage)} />
    </>
  );
  return <VerseCard passage={passage} caption={bibleStrings.verseOfTheDay} actions={actions} />;
}

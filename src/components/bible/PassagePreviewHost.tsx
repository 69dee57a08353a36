import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { bibleStrings } from '@/constants/strings/bible';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { previewPassage, usePassagePreviewStore } from '@/store/passagePreview';
import { PassageText } from './PassageText';

const MAX_PREVIEW_LINE_COUNT = 8;

/** Shows the sheet that `previewPassage` asks for. */
export function PassagePreviewHost(): ReactElement | null {
  const { passage } = usePassagePreviewStore();
  const openPassage = useOpenPassage();
  if (!passage) return null;

  return (
    <Sheet title={formatReference(passage)} onClose={() => previewPassage(null)}>
      <PassageText passage={passage} numberOfLines={MAX_PREVIEW_LINE_COUNT} />
      <Button
        icon={BookOpen}
        label={bibleStrings.openInBible}
        onPress={() => {
          previewPassage(null);
          openPassage(passage);
        }}
      />
    </Sheet>
  );
}

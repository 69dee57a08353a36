import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactElement, useEffect } from 'react';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { bibleStrings } from '@/constants/strings/bible';
import { useOpenPassage } from '@/hooks/bible/useOpenPassage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { previewPassage, usePassagePreviewStore } from '@/store/passagePreview';
import { PassageText } from './PassageText';

const MAX_PREVIEW_LINE_COUNT = 8;

/** Shows the sheet that `previewPassage` asks for, until the user closes it or any navigation happens. */
export function PassagePreviewHost(): ReactElement | null {
  const { passage } = usePassagePreviewStore();
  const openPassage = useOpenPassage();
  const navigation = useNavigation();

  useEffect(() => navigation.addListener('state', () => previewPassage(null)), [navigation]);

  if (!passage) return null;

  return (
    <Sheet title={formatReference(passage)} onClose={() => previewPassage(null)}>
      <PassageText passage={passage} numberOfLines={MAX_PREVIEW_LINE_COUNT} />
      <Button icon={BookOpen} label={bibleStrings.openInBible} onPress={() => openPassage(passage)} />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { XStack, YStack } from '@tamagui/stacks';
import Bell from 'lucide-react-native/icons/bell';
import Bookmark from 'lucide-react-native/icons/bookmark';
import Copy from 'lucide-react-native/icons/copy';
import Image from 'lucide-react-native/icons/image';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Share2 from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { ActionButton, ActionRow } from '@/components/ui/ActionButton';
import { Chip } from '@/components/ui/Chip';
import { ReadingText } from '@/components/ui/ReadingText';
import { Sheet } from '@/components/ui/Sheet';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { reminderStrings } from '@/constants/strings/reminders';
import { usePassageText } from '@/hooks/bible/usePassageText';
import { useVerseAnnotations } from '@/hooks/bible/useVerseAnnotations';
import { useSharing } from '@/hooks/useSharing';
import { formatPassageId, type Passage } from '@/lib/bible/passage';
import { formatQuotation, formatReference } from '@/lib/bible/referenceFormat';
import { HighlightPicker } from './HighlightPicker';
import { VerseNotes } from './VerseNotes';
import { VerseRangeStepper } from './VerseRangeStepper';
import { type StudyRouteName, VerseStudyLinks } from './VerseStudyLinks';

type VerseSheetProps = { passage: Passage; onChange(passage: Passage): void; onClose(): void };

const STEPPER_MIN_WIDTH = 160;

const strings = bibleStrings.verseSheet;

export function VerseSheet({ passage, onChange, onClose }: VerseSheetProps): ReactElement {
  const navigation = useNavigation();
  const sharing = useSharing();
  const annotations = useVerseAnnotations(passage);
  const { data: text = '' } = usePassageText(passage);

  function openScreen(
    name: 'Note' | 'VerseImage' | 'NewReminder' | StudyRouteName,
    passageId: string = formatPassageId(passage),
  ): void {
    onClose();
    navigation.navigate(name, { passageId });
  }

  function sendQuotation(send: (quotation: string) => void): void {
    onClose();
    send(formatQuotation(text, passage));
  }

  return (
    <Sheet title={formatReference(passage)} onClose={onClose}>
      <ReadingText scale={0.8} color="secondaryText" numberOfLines={1}>
        {text || ' '}
      </ReadingText>
      <XStack flexWrap="wrap" columnGap={8} alignItems="center">
        <YStack flexGrow={1} minWidth={STEPPER_MIN_WIDTH}>
          <VerseRangeStepper passage={passage} onChange={onChange} />
        </YStack>
        <Chip icon={Bell} label={reminderStrings.add} onPress={() => openScreen('NewReminder')} />
      </XStack>
      <HighlightPicker value={annotations.highlightColor} onChange={annotations.setHighlight} />
      <ActionRow>
        <ActionButton
          icon={Bookmark}
          label={annotations.isBookmarked ? strings.removeBookmark : strings.addBookmark}
          isActive={annotations.isBookmarked}
          onPress={annotations.toggleBookmark}
        />
        <ActionButton icon={NotebookPen} label={strings.note} onPress={() => openScreen('Note')} />
        <ActionButton
          icon={Copy}
          label={commonStrings.copy}
          onPress={() => sendQuotation(sharing.copyText)}
        />
        <ActionButton
          icon={Share2}
          label={commonStrings.share}
          onPress={() => sendQuotation(sharing.shareText)}
        />
        <ActionButton icon={Image} label={strings.shareImage} onPress={() => openScreen('VerseImage')} />
      </ActionRow>
      <VerseStudyLinks onOpen={openScreen} />
      <VerseNotes passage={passage} onOpen={(passageId) => openScreen('Note', passageId)} />
    </Sheet>
  );
}

import { useNavigation } from '@react-navigation/native';
import { YStack } from '@tamagui/stacks';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/ui/IconButton';
import { bibleStrings } from '@/constants/strings/bible';
import { usePassageText } from '@/hooks/bible/usePassageText';
import { deleteAnnotationWithUndo } from '@/hooks/bible/useVerseAnnotations';
import type { Annotation } from '@/lib/bible/annotations';
import { parsePassageIdOrThrow } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';
import { NotePreview } from './NotePreview';
import { PassageCard } from './PassageCard';

/** Keeps a card at its height while its text loads, so that the list does not mount extra cards. */
const BLANK_LINES = '\n\n ';

export function AnnotationCard({ annotation }: { annotation: Annotation }): ReactElement {
  const navigation = useNavigation();
  const passage = parsePassageIdOrThrow(annotation.ref);
  const { data: text = BLANK_LINES } = usePassageText(passage);
  const deleteLabel = bibleStrings.annotations.formatDeleteLabel(formatReference(passage));

  return (
    <PassageCard
      passage={passage}
      text={text}
      maxLineCount={3}
      action={
        <IconButton
          icon={Trash}
          size={18}
          label={deleteLabel}
          onPress={() => deleteAnnotationWithUndo(annotation)}
        />
      }
    >
      {'color' in annotation && (
        <YStack
          role="img"
          aria-label={bibleStrings.colors[annotation.color]}
          height={8}
          borderRadius="pill"
          backgroundColor={`${annotation.color}Highlight`}
        />
      )}
      {'body' in annotation && (
        <NotePreview
          body={annotation.body}
          onPress={() => navigation.navigate('Note', { passageId: annotation.ref })}
        />
      )}
    </PassageCard>
  );
}

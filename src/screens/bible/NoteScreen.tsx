import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { PassageText } from '@/components/bible/PassageText';
import { NotFoundScreen } from '@/components/layout/NotFoundScreen';
import { ScrollScreen } from '@/components/layout/ScrollScreen';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { bibleStrings } from '@/constants/strings/bible';
import { commonStrings } from '@/constants/strings/common';
import { useNoteEditor } from '@/hooks/bible/useNoteEditor';
import { MAX_NOTE_LENGTH } from '@/lib/bible/annotations';
import { parsePassageId, type Passage } from '@/lib/bible/passage';
import { formatReference } from '@/lib/bible/referenceFormat';

const strings = bibleStrings.note;

export function NoteScreen({ route }: StaticScreenProps<{ passageId: string }>): ReactElement {
  const passage = parsePassageId(route.params.passageId);
  return passage && !passage.endChapter ? <NoteForm passage={passage} /> : <NotFoundScreen />;
}

function NoteForm({ passage }: { passage: Passage }): ReactElement {
  const navigation = useNavigation();
  const editor = useNoteEditor(passage, navigation.goBack);
  return (
    <ScrollScreen
      title={formatReference(passage)}
      actions={
        editor.savedNote && (
          <IconButton icon={Trash} color="error" label={commonStrings.delete} onPress={editor.deleteNote} />
        )
      }
      footer={<Button label={commonStrings.save} onPress={editor.saveNote} />}
    >
      <PassageText passage={passage} scale={0.85} color="secondaryText" numberOfLines={3} />
      {editor.isDraftRestored && (
        <Banner
          tone="warning"
          message={strings.draftRestored}
          action={{ label: strings.discardDraft, onPress: editor.discardDraft }}
        />
      )}
      <TextField
        label={strings.label}
        placeholder={strings.placeholder}
        value={editor.text}
        onChangeText={editor.changeText}
        error={editor.error}
        lengthLimit={MAX_NOTE_LENGTH}
        multiline
        autoFocus
      />
    </ScrollScreen>
  );
}

import { AnnotationsScreen } from '@/screens/bible/AnnotationsScreen';
import { BibleSearchScreen } from '@/screens/bible/BibleSearchScreen';
import { NoteScreen } from '@/screens/bible/NoteScreen';
import { PassageScreen } from '@/screens/bible/PassageScreen';
import { VerseImageScreen } from '@/screens/bible/VerseImageScreen';

export const bibleRoutes = {
  Passage: { screen: PassageScreen, linking: 'passage/:passageId' },
  Note: { screen: NoteScreen, linking: 'note/:passageId' },
  VerseImage: { screen: VerseImageScreen, linking: 'verse-image/:passageId' },
  BibleSearch: { screen: BibleSearchScreen, linking: 'search' },
  Annotations: { screen: AnnotationsScreen, linking: 'annotations' },
};

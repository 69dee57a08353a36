import { CommentaryScreen } from '@/screens/commentary/CommentaryScreen';
import { DictionaryEntryScreen } from '@/screens/dictionary/DictionaryEntryScreen';
import { DictionaryScreen } from '@/screens/dictionary/DictionaryScreen';
import { LibraryArticleScreen } from '@/screens/library/LibraryArticleScreen';
import { LibraryScreen } from '@/screens/library/LibraryScreen';
import { LibraryShelfScreen } from '@/screens/library/LibraryShelfScreen';

export const studyRoutes = {
  Commentary: { screen: CommentaryScreen, linking: 'commentary/:passageId' },
  Dictionary: { screen: DictionaryScreen, linking: 'dictionary' },
  DictionaryEntry: { screen: DictionaryEntryScreen, linking: 'dictionary/:title' },
  Library: { screen: LibraryScreen, linking: 'library' },
  LibraryShelf: { screen: LibraryShelfScreen, linking: 'library/:shelfId' },
  LibraryArticle: { screen: LibraryArticleScreen, linking: 'library/:shelfId/:articleId' },
};

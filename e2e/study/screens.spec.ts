import { getButton, openApp } from '../support/app';
import { auditScreens } from '../support/screenAudit';

auditScreens({
  verseCommentary: (page) => openApp(page, '/commentary/43.4.9'),
  chapterCommentary: (page) => openApp(page, '/commentary/19.23'),
  emptyCommentary: (page) => openApp(page, '/commentary/68.1'),
  dictionary: (page) => openApp(page, '/dictionary'),
  emptyDictionary: (page) => openApp(page, '/dictionary?query=ضضض'),
  dictionaryEntry: (page) => openApp(page, '/dictionary/الإفخارستيا'),
  library: (page) => openApp(page, '/library'),
  libraryShelf: (page) => openApp(page, '/library/themes'),
  async libraryArticle(page) {
    await openApp(page, '/library/bookIntroductions');
    await getButton(page, /^التكوين/).click();
  },
});

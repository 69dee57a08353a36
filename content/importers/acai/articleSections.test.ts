import { getBlockText } from '@/lib/text/blocks';
import { selectArticleSection } from './articleSections';

const verses = [{ book: 40, chapter: 1, verse: 16 }];

function createParagraph(text, passageId) {
  return { type: 'paragraph', content: passageId ? [text, { text: '', passageId }] : [text] };
}

function selectTexts(...blocks) {
  return selectArticleSection([blocks], verses).map(getBlockText);
}

it("selects the namesake's section by its verses, without its number", () => {
  const texts = selectTexts(
    createParagraph('١. ابن إسحاق', '1.25.26'),
    createParagraph('٢. ابن متان', '40.1.15-16'),
    createParagraph('تكملة'),
  );

  expect(texts).toEqual(['ابن متان', 'تكملة']);
});

it('selects nothing when two sections cite the same verse', () => {
  expect(
    selectTexts(createParagraph('١. الأول', '40.1.16'), createParagraph('٢. الثاني', '40.1.16')),
  ).toEqual([]);
});

it('selects nothing from an article that cites none of the verses', () => {
  expect(selectTexts(createParagraph('ابن إسحاق', '1.25.26'))).toEqual([]);
});

it('keeps an article whole when its numbered list is part of the text', () => {
  const introduction = ['أ', 'ب', 'ج', 'د'].map((text) => createParagraph(text, '40.1'));

  expect(
    selectTexts(...introduction, createParagraph('١. بند', '40.2'), createParagraph('٢. بند')),
  ).toHaveLength(6);
});

it('keeps an article whole when its numbered items cite no verse', () => {
  expect(
    selectTexts(createParagraph('مقدمة', '40.1'), createParagraph('١. منبع'), createParagraph('٢. منبع')),
  ).toHaveLength(3);
});

it('drops the rest of a section whose opening is excluded', () => {
  const texts = selectTexts(
    createParagraph('١. الأول', '40.1.16'),
    createParagraph('بقية الثاني'),
    createParagraph('٣. الثالث'),
  );

  expect(texts).toEqual(['الأول']);
});

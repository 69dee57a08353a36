import { getBlockText } from '@/lib/text/blocks';
import { convertParagraphsToBlocks } from './blocks';
import { parseParagraphs } from './html';
import { removeTranslatorAdvice } from './translatorAdvice';

function convertHtml(html) {
  return convertParagraphsToBlocks(parseParagraphs(html));
}

function convertParagraph(html) {
  return convertHtml(`<p>${html}</p>`)[0].content;
}

function createAnchor(target, label) {
  return `<a href="https://ref.ly/${target}">${label}</a>`;
}

describe('references', () => {
  it('takes the numbers of a `verse:chapter` label from its target', () => {
    expect(convertParagraph(createAnchor('Isa7:14', 'إشعياء 14:7'))).toEqual([
      { text: 'إشعياء ٧\u200F:١٤', passageId: '23.7.14' },
    ]);
  });

  it.each([
    ['54:1–64', '١\u200F:٥٤–٦٤'],
    ['1:8–8:10', '٨\u200F:١–١٠\u200F:٨'],
    ['26:9–11', '٢٦\u200F:٩–١١'],
    ['3:00', '٣\u200F:٠٠'],
  ])('writes the unlinked "%s" as "%s" beside a `verse:chapter` label', (text, expectedText) => {
    expect(convertParagraph(`${createAnchor('Isa7:14', 'إشعياء 14:7')} ${text}`)[1]).toBe(` ${expectedText}`);
  });

  it('keeps an unlinked reference beside a `chapter:verse` label', () => {
    expect(convertParagraph(`${createAnchor('Isa7:14', 'إشعياء 7:14')} 17:8`)[1]).toBe(' ١٧\u200F:٨');
  });

  it('replaces a book name that differs from the target', () => {
    expect(convertParagraph(createAnchor('Hab2:4', 'عب 2:4'))).toEqual([
      { text: 'حبقوق ٢\u200F:٤', passageId: '35.2.4' },
    ]);
  });

  it('moves punctuation out of a label', () => {
    expect(convertParagraph(createAnchor('Num10:21', '(10: 21؛'))).toEqual([
      '(',
      { text: '١٠\u200F:٢١', passageId: '4.10.21' },
      '؛',
    ]);
  });

  it('joins the two halves of a range', () => {
    const html = `${createAnchor('Rom4:23-Rom4:25', '23')}–${createAnchor('Rom4:23-Rom4:25', '25')}`;

    expect(convertParagraph(html)).toEqual([{ text: '٢٣–٢٥', passageId: '45.4.23-25' }]);
  });

  it('gives each target of a list its own link', () => {
    expect(convertParagraph(createAnchor('Gen24:15,Gen24:24', 'تكوين 24:15، 24'))).toEqual([
      { text: 'تكوين ٢٤\u200F:١٥', passageId: '1.24.15' },
      '، ',
      { text: '٢٤\u200F:٢٤', passageId: '1.24.24' },
    ]);
  });

  it('links a deuterocanonical book', () => {
    expect(convertParagraph(createAnchor('Tob4:7', 'طوبيا 4:7'))[0].passageId).toBe('68.4.7');
  });

  it('leaves a book that our Bible lacks as text', () => {
    expect(convertParagraph(createAnchor('1Esd5:8', 'إسدراس 5:8'))).toEqual(['إسدراس ٥\u200F:٨']);
  });

  it('reads a numeric target', () => {
    const html =
      '<data class="bible-ref" data-start-ref="12020021" data-end-ref="12021018">2ملوك 20:21–21:18</data>';

    expect(convertParagraph(html)).toEqual([
      { text: '٢ملوك ٢٠\u200F:٢١\u200F-٢١\u200F:١٨', passageId: '12.20.21-21.18' },
    ]);
  });
});

describe('structure', () => {
  it.each([
    [
      'the title, images and video',
      '<video><source src="a"></video><h1>عنوان</h1><img src="b" alt="صورة"><p>نص</p>',
    ],
    ['a "see also" line', '<p>نص</p><p><em>انظر أيضًا</em> <span>الهيكل</span>.</p>'],
    ['a heading with no text under it', '<p>نص</p><h2>قسم</h2><h3>فرع</h3>'],
  ])('drops %s', (_, html) => {
    expect(convertHtml(html).map(getBlockText)).toEqual(['نص']);
  });

  it('keeps a note that opens with a word spelled like "see"', () => {
    expect(convertParagraph('شاهد الزور يكذب')).toEqual(['شاهد الزور يكذب']);
  });

  it("drops an article's outline", () => {
    const html = '<p>تمهيد</p><p>نظرة عامة</p><p>• الكاتب</p><h2>الكاتب</h2><p>لوقا</p>';

    expect(convertHtml(html).map(getBlockText)).toEqual(['تمهيد', 'الكاتب', 'لوقا']);
  });

  it('starts a line at each bullet of a note', () => {
    expect(convertParagraph('• أولًا. • ثانيًا.')).toEqual(['• أولًا.\n• ثانيًا.']);
  });

  it('numbers the items of an ordered list', () => {
    const html = '<ol start="2"><li><p>ملك</p><p>تتمة</p></li><li><p>نبي</p></li></ol>';

    expect(convertHtml(html).map(getBlockText)).toEqual(['٢. ملك', 'تتمة', '٣. نبي']);
  });

  it('keeps only what Translation Words says to a reader', () => {
    const html = `<h1>صوم</h1><h2>التعريف:</h2><p>انقطاع عن الطعام</p><p>يمكن ترجمة الكلمة بعبارة</p>
      <h2>اقتراحات التَّرْجَمَة</h2><p>استعمل فعلًا</p><h2>بيانات الكلمة:</h2><p>H6684</p>`;

    expect(
      convertParagraphsToBlocks(removeTranslatorAdvice(parseParagraphs(html))).map(getBlockText),
    ).toEqual(['انقطاع عن الطعام']);
  });
});

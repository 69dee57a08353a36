import { joinWrappedLines } from './paragraphs';

it('joins the lines of one sentence', () => {
  expect(joinWrappedLines(['سطر أول', 'وسطر ثان.', 'فقرة أخرى.'])).toEqual([
    'سطر أول وسطر ثان.',
    'فقرة أخرى.',
  ]);
});

it('keeps a closing word with its paragraph', () => {
  expect(joinWrappedLines(['بركاته علينا.', 'آمين.'])).toEqual(['بركاته علينا. آمين.']);
});

it('keeps a reference on its own line', () => {
  expect(joinWrappedLines(['يوحنا 10 : 17 – 21', 'من أجل', 'هذا'])).toEqual([
    'يوحنا 10 : 17 – 21',
    'من أجل هذا',
  ]);
});

import { listRecordedBooks } from './downloads';

it('lists each recorded book once, in the order of the Coptic canon', () => {
  const recording = { sizeBytes: 1 };
  const catalog = { chapters: { '43.3': recording, '43.4': recording, '68.2': recording } };

  expect(listRecordedBooks(catalog)).toEqual([68, 43]);
});

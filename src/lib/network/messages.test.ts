import { messageSchema, selectValidRecords } from './messages';

it('skips a mistyped message and keeps the others', () => {
  jest.spyOn(console, 'warn').mockImplementation();
  const message = { id: 'a', recipientUid: 'all', title: 'عنوان', body: 'نص', sentAt: 1 };

  expect(selectValidRecords([{ ...message, id: 'b', sentAt: 'أمس' }, message], messageSchema)).toEqual([
    message,
  ]);
});

export const readerStrings = {
  contents: 'الفهرس',
  change: 'تغيير',
  churchMode: 'وضع الكنيسة',
  transliteration: 'قبطي معرّب',
};

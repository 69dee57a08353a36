export const readerStrings = {
  contents: 'الفهرس',
  churchMode: 'وضع الكنيسة',
  transliteration: 'قبطي معرّب',
};

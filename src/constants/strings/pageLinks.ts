export const pageLinkStrings = { previous: 'السابق', next: 'التالي' };

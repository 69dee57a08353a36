export const commentaryStrings = {
  title: 'التفسير',
  readChapter: 'تفسير الأصحاح كله',
  noNotes: 'لا يتناول هذا التفسير هذا الموضع',
  noNotesHint: 'انتقل إلى ما قبله أو ما بعده، أو اختر أصحاحًا آخر من أعلى الصفحة.',
  formatContextHeading: (reference: string): string => `في سياق ${reference}`,
};

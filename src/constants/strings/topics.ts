export const topicStrings = {
  title: 'آيات حسب الموضوع',
  search: 'ابحث عن موضوع',
  noMatches: 'لا يوجد موضوع بهذا الاسم',
  noMatchesHint: 'جرّب كلمة أخرى، أو ابحث عنها في نص الكتاب.',
};

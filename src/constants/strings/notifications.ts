export const notificationStrings = {
  title: 'الإشعارات',
  channels: {
    bells: 'تذكيرات بأجراس الكنيسة',
    device: 'تذكيرات بنغمة الهاتف',
    silent: 'تذكيرات صامتة',
    dailyVerse: 'آية اليوم',
    message: 'الرسائل الروحية',
  },
};

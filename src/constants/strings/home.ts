export const homeStrings = {
  tabs: { home: 'اليوم', bible: 'الكتاب', church: 'الكنيسة', prayer: 'الصلاة', more: 'المزيد' },
  sections: 'الأقسام',
};

import { cleanServiceText } from './serviceText';

describe('cleanServiceText', () => {
  it.each([
    ['فلا تبطئ.هلليلويا ', 'فلا تبطئ. هلليلويا'],
    ['كرأفتك.( كى نين … ) .', 'كرأفتك. (كى نين…).'],
    ['(إنجيل يوحنا1: 1ـ17)', '(إنجيل يوحنا ١: ١-١٧)'],
    ['يوحنا 10 : 17 – 21', 'يوحنا ١٠: ١٧-٢١'],
    ['وتُقال " صلاة الشكر ".', 'وتُقال «صلاة الشكر».'],
    ['اﻟﻤﺠد لـك', 'المجد لك'],
  ])('writes "%s" as "%s"', (text, expected) => {
    expect(cleanServiceText(text)).toBe(expected);
  });
});

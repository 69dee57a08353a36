import { getChurchDay } from '../calendar/churchDay';
import { listDayTitles } from './dayTitles';

it.each([
  ['2029-12-09', ['صوم الميلاد', 'الأحد الأول من كيهك']],
  ['2027-03-07', ['أحد الرفاع']],
  ['2026-03-04', ['الصوم الكبير', 'الأسبوع الثالث']],
  ['2027-04-04', ['الصوم الكبير', 'أحد السامرية']],
  ['2027-05-02', ['عيد القيامة المجيد', 'الخماسين المقدسة']],
  ['2027-05-16', ['الخماسين المقدسة', 'الأحد الثاني']],
  ['2027-10-07', []],
])('gives %s the titles %j', (isoDate, expected) => {
  expect(listDayTitles(getChurchDay(isoDate))).toEqual(expected);
});

import { expect } from '@playwright/test';
import { getButton } from '../support/app';
import { auditScreens } from '../support/screenAudit';
import { openAppAt } from './clock';

const EVENING = '2027-01-05T19:00:00+02:00';

auditScreens({
  calendar: (page) => openAppAt(page, EVENING, '/calendar'),
  async calendarMonthPicker(page) {
    await openAppAt(page, EVENING, '/calendar');
    await getButton(page, 'اذهب إلى تاريخ').click();
  },
  calendarDay: (page) => openAppAt(page, EVENING, '/calendar/2027-04-07'),
  async calendarDatePicker(page) {
    await openAppAt(page, EVENING, '/calendar/2027-03-16');
    await getButton(page, /^اختر اليوم/).click();
  },
  occasions: (page) => openAppAt(page, EVENING, '/occasions'),
  readings: (page) => openAppAt(page, EVENING, '/readings'),
  async readingsServiceSheet(page) {
    await openAppAt(page, EVENING, '/readings?date=2027-04-29&service=eveHour11');
    await getButton(page, /^اختر الصلاة/).click();
  },
  synaxarium: (page) => openAppAt(page, EVENING, '/synaxarium?date=2027-01-29'),
  async synaxariumSearch(page) {
    await openAppAt(page, EVENING, '/synaxarium');
    await page.getByRole('textbox').fill('انطونيوس');
    await expect(page.getByTestId('search-hit').first()).toBeVisible();
  },
  saint: (page) => openAppAt(page, EVENING, '/saint/2-21-2'),
});

import { getButton, openApp } from '../support/app';
import { auditScreens } from '../support/screenAudit';
import { jumpToSection } from './reader';

const LITURGY_PATH = '/liturgy/basil?date=2026-10-18';

auditScreens({
  agpeya: (page) => openApp(page, '/agpeya'),
  agpeyaHour: (page) => openApp(page, '/agpeya/midnight'),
  liturgyBook: (page) => openApp(page, '/liturgy'),
  liturgyInHolyWeek: (page) => openApp(page, '/liturgy/matins?date=2027-04-29'),
  fractions: (page) => openApp(page, '/fractions'),
  holyWeek: (page) => openApp(page, '/holy-week?date=2027-04-29'),
  holyWeekService: (page) => openApp(page, '/holy-week/friday_daytime_9'),
  tasbeha: (page) => openApp(page, '/tasbeha'),
  tasbehaDay: (page) => openApp(page, '/tasbeha/sunday'),
  async liturgyInChurchMode(page) {
    await openApp(page, LITURGY_PATH);
    await page.getByRole('switch', { name: 'وضع الكنيسة' }).click();
    await page.getByRole('switch', { name: 'قبطي معرّب' }).click();
    await jumpToSection(page, 'أوشية الاجتماعات');
  },
  async contentsSheet(page) {
    await openApp(page, LITURGY_PATH);
    await jumpToSection(page, 'قانون الإيمان');
    await getButton(page, 'الفهرس').click();
  },
  async fractionSheet(page) {
    await openApp(page, LITURGY_PATH);
    await jumpToSection(page, 'صلاة القسمة');
    await getButton(page, /^تغيير: قسمة/).click();
  },
});

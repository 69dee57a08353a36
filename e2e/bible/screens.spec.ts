import { expect } from '@playwright/test';
import { getButton, openApp, seedStorage } from '../support/app';
import { auditScreens } from '../support/screenAudit';

const createdAt = '2027-01-07T08:00:00.000Z';

async function openAnnotatedApp(page, path) {
  await seedStorage(page, {
    'annotations/43.3': {
      bookmarks: [{ id: 'a', ref: '43.3.16', createdAt }],
      highlights: [{ id: 'b', ref: '43.3.17', color: 'yellow', createdAt }],
      notes: [{ id: 'c', ref: '43.3.16', body: 'درس الأحد القادم', createdAt, updatedAt: createdAt }],
    },
  });
  await openApp(page, path);
}

auditScreens({
  async onboarding(page) {
    await page.goto('/');
    await expect(page.getByTestId('verse-card-text')).toBeVisible();
  },
  notFound: (page) => openApp(page, '/passage/43.22'),
  psalm: (page) => openApp(page, '/passage/19.51'),
  markedPassage: (page) => openAnnotatedApp(page, '/passage/43.3.16'),
  async bookPicker(page) {
    await openApp(page, '/bible');
    await getButton(page, /اختيار السفر/).click();
  },
  async chapterPicker(page) {
    await openApp(page, '/bible');
    await getButton(page, /اختيار السفر/).click();
    await page.getByRole('radio', { name: 'متى' }).click();
  },
  async fontSheet(page) {
    await openApp(page, '/bible');
    await getButton(page, 'إعدادات الخط').click();
  },
  async verseSheet(page) {
    await openAnnotatedApp(page, '/passage/43.3.16');
    await page.getByTestId('verse-16').click();
  },
  note: (page) => openAnnotatedApp(page, '/note/43.3.16'),
  verseImage: (page) => openApp(page, '/verse-image/43.3.16'),
  async annotations(page) {
    await openAnnotatedApp(page, '/annotations');
    await page.getByRole('radio', { name: 'الملاحظات' }).click();
  },
  search: (page) => openApp(page, '/search?query=محبة'),
});

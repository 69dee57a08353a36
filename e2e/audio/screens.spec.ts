import { expect } from '@playwright/test';
import { getButton, openApp, seedStorage, setAirplaneMode } from '../support/app';
import { auditScreens } from '../support/screenAudit';
import { downloadChapter, openPlayer } from './audio';

async function openAudioBible(page) {
  await seedStorage(page, { 'listeningPosition/value': { chapterId: '43.3', positionSec: 10 } });
  await openApp(page, '/audio');
}

async function openPausedPlayer(page) {
  await openAudioBible(page);
  await getButton(page, /^تابع الاستماع/).click();
  await getButton(page, 'إيقاف مؤقت').click();
  await openPlayer(page);
}

auditScreens({
  async audioBible(page) {
    await page.route('**/audio/43.2-*', (route) => route.fulfill({ status: 404 }));
    await page.route('**/audio/43.3-*', () => {});
    await openAudioBible(page);
    await getButton(page, /^تنزيل السفر/).click();
    await expect(page.getByRole('progressbar', { name: 'تنزيل يوحنا ٣' })).toBeVisible();
  },
  async audioBibleOffline(page) {
    await openAudioBible(page);
    await setAirplaneMode(page);
  },
  async audioDownloads(page) {
    await openAudioBible(page);
    await downloadChapter(page, 'يوحنا ١');
    await getButton(page, 'التنزيلات').click();
  },
  player: openPausedPlayer,
  async sleepTimerSheet(page) {
    await openPausedPlayer(page);
    await getButton(page, 'مؤقت النوم').click();
  },
  async miniPlayer(page) {
    await openApp(page, '/bible');
    await getButton(page, 'استمع إلى الأصحاح').click();
    await getButton(page, 'إيقاف مؤقت').click();
  },
  async music(page) {
    await openApp(page, '/music');
    await getButton(page, /^عيّنة أولى/).click();
    await getButton(page, 'إيقاف مؤقت').click();
  },
});

import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from '@playwright/test';
import express from 'express';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';
import { getBibleFileName } from '@/lib/bible/biblePack';
import { readPackManifest } from '../../content/packDirectory';
import { CACHE_DIRECTORY, PACKS_DIRECTORY } from '../../content/paths';
import { setAdminEnvironment } from '../../dev/backend/adminEnvironment';
import { DEV_PROJECT_ID } from '../../dev/backend/project';
import { E2E_ADDRESS } from '../../dev/environment';
import { listenOnFreePort } from '../../dev/testing/mediaHost';
import { writePackVersion } from '../../dev/testing/packVersions';
import { stagePacks } from '../../scripts/publishing/packStaging';
import { getButton, getVisibleText, openApp, seedStorage } from '../support/app';
import { auditScreens } from '../support/screenAudit';

const CORRECTION = '[تصحيح للاختبار]';
const DAY_MS = 86_400_000;

function stageCorrectedBible(packsDirectory, uploadDirectory) {
  const { files, version, recordCount } = readPackManifest(PACKS_DIRECTORY).packs.bible;
  const contents = Object.fromEntries(
    files.map((file) => [
      path.parse(file.path).name,
      JSON.parse(readFileSync(path.join(PACKS_DIRECTORY, file.path), 'utf8')),
    ]),
  );
  contents[getBibleFileName({ book: 40, chapter: 1 })][1].verses[0] += ` ${CORRECTION}`;
  writePackVersion(packsDirectory, 'bible', contents, { version: version + 1, recordCount });
  stagePacks(packsDirectory, uploadDirectory);
}

async function runPublishCommand(uploadDirectory) {
  setAdminEnvironment(E2E_ADDRESS);
  const host = await listenOnFreePort(express().use(express.static(uploadDirectory)));
  const options = ['--project', DEV_PROJECT_ID, '--media-url', host.url, '--directory', uploadDirectory];
  await promisify(execFile)('npm', ['run', 'content:publish', '--', ...options]).finally(host.stop);
}

/** The app has just checked for updates, so it does not sync at launch. */
async function openSyncedApp(page, appPath) {
  await seedStorage(page, { 'syncCheckedAt/value': new Date().toISOString() });
  await openApp(page, appPath);
}

test.describe('a published correction', () => {
  test.describe.configure({ mode: 'default' });
  const workDirectory = path.join(CACHE_DIRECTORY, 'e2e-correction');
  const uploadDirectory = path.join(workDirectory, 'upload');

  test.beforeAll(async () => {
    stageCorrectedBible(path.join(workDirectory, 'packs'), uploadDirectory);
    await runPublishCommand(uploadDirectory);
  });

  // Only these pages can download the files, so other tests keep the bundled text.
  test.beforeEach(({ page }) =>
    page.route('**/media/packs/*', (route) =>
      route.fulfill({ path: path.join(uploadDirectory, 'packs', path.basename(route.request().url())) }),
    ),
  );

  test.afterAll(() => getFirestore(initializeApp({}, 'sync')).doc('contentVersions/bible').delete());

  test('arrives with Sync now', async ({ page }) => {
    await openSyncedApp(page, '/sync');

    await getButton(page, 'حدّث الآن').click();

    await expect(getVisibleText(page, 'تم تحديث المحتوى')).toBeVisible();
    await page.goto('/bible');
    await expect(getVisibleText(page, CORRECTION)).toBeVisible();
  });

  test('appears in the open reader with the daily check', async ({ page }) => {
    await openSyncedApp(page, '/bible');
    await expect(page.getByTestId('verse-1')).not.toContainText(CORRECTION);

    await page.clock.setSystemTime(Date.now() + DAY_MS);
    await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));

    await expect(page.getByTestId('verse-1')).toContainText(CORRECTION);
  });
});

auditScreens({
  async contentSync(page) {
    await seedStorage(page, {
      'appliedVersions/synaxarium': { version: 2, appliedAt: '2027-01-05T08:00:00.000Z' },
    });
    await openSyncedApp(page, '/sync');
  },
});

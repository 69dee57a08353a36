import { readFileSync } from 'node:fs';
import { getButton } from '../support/app';

function getPassphraseField(page) {
  return page.getByLabel('عبارة المرور', { exact: true });
}

/** Returns the bytes of the file that the app shares. */
export async function createBackup(page, { passphrase, hint = '' }) {
  await getPassphraseField(page).fill(passphrase);
  await page.getByLabel('تأكيد عبارة المرور').fill(passphrase);
  await page.getByLabel(/^تلميح/).fill(hint);
  const download = page.waitForEvent('download');
  await getButton(page, 'إنشاء النسخة وحفظها').click();
  return readFileSync(await (await download).path());
}

/** Picks the file with a name and a type that a drive might give it. */
export async function pickBackup(page, buffer) {
  const fileChooser = page.waitForEvent('filechooser');
  await getButton(page, 'اختيار ملف النسخة').click();
  await (
    await fileChooser
  ).setFiles({ name: 'Copy of backup (1)', mimeType: 'application/octet-stream', buffer });
}

export async function unlockBackup(page, passphrase) {
  await getPassphraseField(page).fill(passphrase);
  await getButton(page, 'فتح النسخة').click();
}

import { openApp } from '../support/app';

/** Sets the device's clock, which keeps running, and opens a deep link. */
export async function openAppAt(page, instant, path) {
  await page.clock.setSystemTime(new Date(instant));
  await openApp(page, path);
}

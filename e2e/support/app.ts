import { expect } from '@playwright/test';
import { DEFAULT_SETTINGS } from '@/lib/settings/settings';
import { E2E_ADDRESS } from '../../dev/environment';

/** Stores entries, by `<store name>/<entry key>`, before the first launch. A reload keeps later changes. */
export async function seedStorage(page, entries) {
  await page.addInitScript((seededEntries) => {
    for (const [key, data] of Object.entries(seededEntries)) {
      if (localStorage.getItem(`seeded/${key}`)) continue;
      localStorage.setItem(`seeded/${key}`, 'true');
      localStorage.setItem(`g1/${key}`, JSON.stringify({ version: 1, data }));
    }
  }, entries);
}

/** Opens a deep link as a user who has completed onboarding. */
export async function openApp(page, path = '/', settings = {}) {
  await seedStorage(page, {
    'settings/value': { ...DEFAULT_SETTINGS, hasCompletedOnboarding: true, ...settings },
  });
  await page.goto(path);
  await expect(page.getByRole('heading').first()).toBeVisible();
}

/** Airplane mode. The bundle and the packs stay reachable, because on a phone they are inside the app. */
export async function setAirplaneMode(page, isEnabled = true) {
  const isInsideApp = (url) =>
    Number(url.port) === E2E_ADDRESS.ports.app || url.pathname.startsWith('/packs/');
  await page.route(isInsideApp, async (route) => {
    const response = await fetch(route.request().url());
    const body = Buffer.from(await response.arrayBuffer());
    await route.fulfill({ status: response.status, headers: Object.fromEntries(response.headers), body });
  });
  await page.context().setOffline(isEnabled);
}

/** `name` is the whole label, or a regular expression. */
export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

/** Ignores the screens beneath the top one, which stay mounted. */
export function getVisibleText(page, text) {
  return page.getByText(text).and(page.locator(':not([aria-hidden="true"] *)')).filter({ visible: true });
}

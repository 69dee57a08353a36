import { Asset } from 'expo-asset';
import { INTERFACE_FONT } from '@/constants/fonts';
import { PALETTES } from '@/constants/palettes';
import type { AppNotification } from '@/lib/reminders/notification';

const BANNER_DURATION_MS = 8000;

/** A banner at the top of the page stands in for the system's notification. */
export function showBanner({ title, body }: AppNotification, onTap: () => void): void {
  const banner = document.createElement('button');
  banner.dataset.testid = 'notification';
  banner.textContent = `${title}\n${body}`;
  banner.style.cssText = `position: fixed; inset: 8px 8px auto; z-index: 1000; padding: 12px; border: 0;
    border-radius: 16px; background: ${PALETTES.light.inverse}; color: ${PALETTES.light.onInverse};
    font: 14px/24px ${INTERFACE_FONT}; text-align: start; white-space: pre-line`;
  banner.addEventListener('click', () => {
    banner.remove();
    onTap();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

export function playBells(): void {
  const { uri } = Asset.fromModule(require('../../../assets/sounds/church_bells.wav'));
  new Audio(uri).play().catch(console.warn);
}

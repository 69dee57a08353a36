const LONG_PRESS_DURATION_MS = 700;

export function longPressElement(locator) {
  return locator.click({ delay: LONG_PRESS_DURATION_MS });
}

/** A positive `distanceX` moves the finger to the right. */
export async function swipeElement(locator, distanceX) {
  const startTouch = { identifier: 0, clientX: 200, clientY: 300 };
  await locator.dispatchEvent('touchstart', { touches: [startTouch], changedTouches: [startTouch] });
  await locator.dispatchEvent('touchend', { changedTouches: [{ ...startTouch, clientX: 200 + distanceX }] });
}

// These functions run inside the page, so each one is self-contained.

export function findClippedTexts() {
  function isInHorizontalScroller(element) {
    if (!element) return false;
    return getComputedStyle(element).overflowX === 'auto' || isInHorizontalScroller(element.parentElement);
  }

  function isClipped(element) {
    const { left, right, width } = element.getBoundingClientRect();
    const isOutsideScreen = (left < -1 || right > innerWidth + 1) && !isInHorizontalScroller(element);
    const hasEllipsis = getComputedStyle(element).textOverflow === 'ellipsis';
    const overflowsItsBox = element.scrollWidth > element.clientWidth + 2 && !hasEllipsis;
    return width > 0 && (isOutsideScreen || overflowsItsBox);
  }

  return [...document.querySelectorAll('[dir="auto"]:not(input, textarea, [aria-hidden="true"] *)')]
    .filter(isClipped)
    .map((element) => element.textContent.slice(0, 60));
}

export function findControlsWithoutArabicLabel() {
  const roles = ['button', 'link', 'tab', 'radio', 'checkbox', 'switch', 'slider'];
  const selector = ['input', 'textarea', 'button', ...roles.map((role) => `[role="${role}"]`)].join();
  return [...document.querySelectorAll(selector)]
    .filter((element) => !/[\u0600-\u06FF]/.test(element.getAttribute('aria-label') ?? element.textContent))
    .map((element) => element.outerHTML.slice(0, 200));
}

/** Emulates the system text size, which a browser lacks, and honours `maxFontSizeMultiplier` as a phone does. */
export function scaleText(scale) {
  function findScaleLimit(fiber) {
    if (!fiber) return Infinity;
    return fiber.memoizedProps?.maxFontSizeMultiplier ?? findScaleLimit(fiber.return);
  }

  for (const element of document.querySelectorAll('[dir="auto"]')) {
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber'));
    const multiplier = Math.min(scale, findScaleLimit(element[fiberKey]));
    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `${parseFloat(fontSize) * multiplier}px`;
    element.style.lineHeight = `${parseFloat(lineHeight) * multiplier}px`;
  }
}

import { expect } from '@playwright/test';

import { CONTROLS } from './phone';

const SIZES = [
  { name: '390', width: 390, height: 844, scale: 1 },
  { name: '320', width: 320, height: 640, scale: 1 },
  { name: '320-large', width: 320, height: 640, scale: 2 },
  { name: '390-large', width: 390, height: 844, scale: 2 },
];

/** Does what a phone's text size setting does, which a browser has no switch for. */
function scaleText(scale) {
  for (const element of document.querySelectorAll('[dir=auto], input, textarea')) {
    element.dataset.ownStyle ??= `${element.style.fontSize}|${element.style.lineHeight}`;
    [element.style.fontSize, element.style.lineHeight] = element.dataset.ownStyle.split('|');
    let most = getComputedStyle(element).fontFamily.includes('material') ? 1 : Infinity;
    let fiber = element[Object.keys(element).find((key) => key.startsWith('__reactFiber'))];
    // The limits that a phone would honour never reach the DOM, so they are read from the props.
    for (fiber = fiber.return; typeof fiber.type !== 'string'; fiber = fiber.return) {
      const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
      most = Math.min(most, allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? Infinity));
    }
    const { fontSize, lineHeight } = getComputedStyle(element);
    const factor = Math.min(scale, most);
    if (factor > 1)
      Object.assign(element.style, {
        fontSize: `${parseFloat(fontSize) * factor}px`,
        lineHeight: `${parseFloat(lineHeight) * factor}px`,
      });
  }
}

function layoutFaults(elements) {
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  return elements
    .filter((element) => !element.closest('.leaflet-container'))
    .flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      if (!element.matches('[dir=auto]') && Math.min(width, height) < 43.5)
        return `under 44 points: ${name}`;
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element)
        ? `off the screen: ${name}`
        : [];
    });
}

/** Checks a screen with axe and at every size, and saves its pictures under `test-results/screens`. */
export async function inspectScreen(phone, name) {
  const { page } = phone;
  expect.soft(await phone.accessibilityFindings(), name).toEqual([]);
  for (const size of SIZES) {
    await page.setViewportSize(size);
    await page.evaluate(scaleText, size.scale);
    await page.screenshot({ path: `test-results/screens/${size.name}/${name}.png` });
    const faults = await phone
      .inView(page.locator(`${CONTROLS}, [dir=auto]`))
      .evaluateAll(layoutFaults);
    expect.soft(faults, `${name} at ${size.name}`).toEqual([]);
  }
  await page.evaluate(scaleText, 1);
}

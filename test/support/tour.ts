/** The tour: every screen and sheet is pictured, and checked for overflow, small targets and access. */
import { createRequire } from 'node:module';

import { expect, test } from './browser';
import { CONTROLS } from './phone';

// The app's files are CommonJS to Node.
const require = createRequire(import.meta.url);

/** `-g @light` or `-g @dark` runs one of them. */
const VARIANTS = [
  { language: 'ro', colorScheme: 'light' },
  { language: 'en', colorScheme: 'dark' },
];

const USUAL = { name: '390', width: 390, height: 844, scale: 1 };
const TIGHTEST = { name: '320-large', width: 320, height: 640, scale: 2 };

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
  const drawnByLibraries = '.leaflet-container, [data-testid=calendar]';
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === 'auto' || scrollsSideways(element.parentElement));
  // A list drops its far rows when the screen shrinks, which can be after they were found.
  return elements
    .filter((element) => element.isConnected && !element.closest(drawnByLibraries))
    .flatMap((element) => {
      const { width, height, left, right } = element.getBoundingClientRect();
      const name = element.ariaLabel ?? element.textContent;
      // A switch's whole row takes the press.
      if (!element.matches('[dir=auto], [role=switch]') && Math.min(width, height) < 43.5)
        return `under 44 points: ${name}`;
      return (left < -1 || right > innerWidth + 1) && !scrollsSideways(element)
        ? `off the screen: ${name}`
        : [];
    });
}

/** The pictures go to `test-results/screens`. */
async function inspectScreen(phone, name) {
  const { page } = phone;
  expect.soft(await phone.accessibilityFindings(), name).toEqual([]);
  for (const [size, next] of [
    [USUAL, TIGHTEST],
    [TIGHTEST, USUAL],
  ]) {
    await page.screenshot({ path: `test-results/screens/${size.name}/${name}.png` });
    const faults = await phone
      .inView(page.locator(`${CONTROLS}, [dir=auto]`))
      .evaluateAll(layoutFaults);
    expect.soft(faults, `${name} at ${size.name}`).toEqual([]);
    await page.setViewportSize(next);
    await page.evaluate(scaleText, next.scale);
  }
}

/**
 * Declares a test for each variant. `walk` gets the server, `openPhone`, the catalogue `w`, and
 * `visit(phone, stops)`. A stop is a picture's name, the taps that lead there, and a text that
 * shows it has loaded.
 */
export function tour(title, walk) {
  for (const { language, colorScheme } of VARIANTS) {
    test(`${title}, in ${language} @${colorScheme}`, async ({ server, openPhone }) => {
      test.slow();
      await walk({
        server,
        w: require(`../../lib/i18n/${language}`)[language],
        openPhone: (options) => openPhone({ locale: language, colorScheme, ...options }),
        async visit(phone, stops) {
          for (const [name, taps, loaded] of stops) {
            await phone.tap(...taps);
            await phone.see(loaded);
            await inspectScreen(phone, `${language}-${name}`);
          }
        },
      });
    });
  }
}

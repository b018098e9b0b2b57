import { copyFile } from 'node:fs/promises';

import { test } from '../support/fixtures';
import type { Phone } from '../support/Phone';
import { SCENARIOS } from '../walkthrough/scenarios';
import { runScenario, SCENARIO_TIMEOUT_MS } from '../walkthrough/walkthrough';
import { VARIANTS } from './variants';

// A phone shows neither the dev tools nor the keyboard's focus ring.
const SCREENSHOT_CSS = '[data-testid^="dev-"] { visibility: hidden } * { outline: none }';

async function saveScreenshot({ page }: Phone, path: string) {
  await page.screenshot({ path, style: SCREENSHOT_CSS });
}

/** Returns the height that is out of view in the scroll view near the bottom of the screen. */
function measureOverflow({ page }: Phone): Promise<number> {
  return page.evaluate(() => {
    let element = document.elementFromPoint(innerWidth / 2, innerHeight * 0.65);
    while (element && getComputedStyle(element).overflowY !== 'auto') {
      element = element.parentElement;
    }
    return element ? element.scrollHeight - element.clientHeight : 0;
  });
}

async function saveFullLengthScreenshot(phone: Phone, path: string) {
  const viewport = phone.page.viewportSize();
  const overflow = await measureOverflow(phone);
  if (viewport === null || overflow === 0) return;

  await phone.page.setViewportSize({ ...viewport, height: viewport.height + overflow });
  await phone.waitUntilIdle();
  await saveScreenshot(phone, path);
  await phone.page.setViewportSize(viewport);
  await phone.waitUntilIdle();
}

test.describe.configure({ timeout: SCENARIO_TIMEOUT_MS });

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  const { language, colorScheme, viewport, ...devSettings } = variant;
  const getPath = (stateName: string) => `screenshots/${variantName}/${stateName}.png`;

  test.describe(variantName, () => {
    test.use({ colorScheme, viewport, deviceScaleFactor: 2 });

    for (const scenario of SCENARIOS) {
      test(scenario.name, ({ openPhone }) =>
        runScenario(scenario, {
          openPhone,
          language,
          devSettings,
          async onState(phone, stateName, { isTall }) {
            await saveScreenshot(phone, getPath(stateName));
            if (isTall) await saveFullLengthScreenshot(phone, getPath(`${stateName}-full`));
          },
          onImage: async (imageName, createImage) =>
            copyFile(await createImage(), getPath(imageName)),
        }),
      );
    }
  });
}

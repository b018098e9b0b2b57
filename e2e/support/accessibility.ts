import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const DEV_TOOLS_SELECTOR = '[data-testid^="dev-"]';
const CONTROL_SELECTOR = [
  'button, input, select, textarea, [tabindex="0"]:not([role="none"], [role="presentation"])',
  ...['button', 'checkbox', 'link', 'radio', 'slider', 'tab'].map((role) => `[role="${role}"]`),
].join();
const MIN_TARGET_SIZE = 44;

/** Lists the serious and critical violations. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // AxeBuilder evaluates `axeSource` before each run, which takes longer than the run itself.
  const isAxeLoaded = await page.evaluate(() => 'axe' in window);
  const { violations } = await new AxeBuilder({ page, axeSource: isAxeLoaded ? ';' : undefined })
    // The default mode opens a second page for each run, to support cross-origin frames.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .exclude(DEV_TOOLS_SELECTOR)
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`));
}

/** Lists the controls that have no role, no name or too small a touch target. */
export function findControlViolations(page: Page): Promise<string[]> {
  const controls = page
    .locator(`:is(${CONTROL_SELECTOR}):not(${DEV_TOOLS_SELECTOR}, [aria-hidden="true"] *)`)
    .filter({ visible: true });

  return controls.evaluateAll((elements: HTMLElement[], minSize) => {
    // The system sets a switch's size, so a pressable behind it takes the touches around it.
    function getTouchTarget(control: HTMLElement): HTMLElement {
      const selector = '[data-testid="switch-touch-target"]';
      return control.closest(`:has(> ${selector})`)?.querySelector(selector) ?? control;
    }

    return elements.flatMap((control) => {
      const name = control.ariaLabel ?? control.innerText.trim();
      const { offsetWidth, offsetHeight } = getTouchTarget(control);
      if (name === '') return `No name: ${control.outerHTML}`;
      if (control.matches('div:not([role])')) return `No role: ${name}`;
      if (Math.min(offsetWidth, offsetHeight) >= minSize) return [];
      return `Touch target of ${offsetWidth} × ${offsetHeight}: ${name}`;
    });
  }, MIN_TARGET_SIZE);
}

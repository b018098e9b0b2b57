import { expect, type Locator, type Page } from '@playwright/test';

const IDLE_FRAME_COUNT = 5;

/** One installation of the app in the browser preview. */
export class Phone {
  constructor(readonly page: Page) {}

  /** Screens under the current one stay in the page, hidden. */
  getText(text: string | RegExp): Locator {
    return this.page.getByText(text, { exact: true }).filter({ visible: true }).last();
  }

  getButton(name: string | RegExp): Locator {
    return this.page.getByRole('button', { name, exact: true }).last();
  }

  async pressButton(name: string | RegExp) {
    await this.getButton(name).click();
  }

  /** Finds a button by a part of its name, since a row or card is named by all of its text. */
  getRow(text: string): Locator {
    return this.page.getByRole('button', { name: text }).last();
  }

  async pressRow(text: string) {
    await this.getRow(text).click();
  }

  /** Presses a button that closes its sheet. */
  async pressSheetButton(name: string) {
    await this.pressButton(name);
    await this.waitForSheetToClose();
  }

  async closeSheet() {
    await this.page.keyboard.press('Escape');
    await this.waitForSheetToClose();
  }

  async waitForSheetToClose() {
    await this.page.waitForFunction(() => !document.querySelector('[aria-modal]'));
  }

  async waitForText(text: string) {
    await this.getText(text).waitFor();
  }

  /** Waits until the button is enabled. */
  async waitForButton(name: string) {
    await expect(this.getButton(name)).toBeEnabled();
  }

  async scrollToText(text: string) {
    await this.getText(text).evaluate((element) => element.scrollIntoView({ block: 'center' }));
  }

  async searchFor(text: string) {
    await this.page.getByRole('searchbox').fill(text);
  }

  async scrollDown(distance: number) {
    await this.page.mouse.move(160, 400);
    await this.page.mouse.wheel(0, distance);
  }

  async selectChip(name: string) {
    await this.page.getByRole('radio', { name, exact: true }).last().click();
  }

  async openTab(name: string) {
    await this.page.getByRole('tab', { name, exact: true }).last().click();
  }

  async fillField(name: string, text: string) {
    await this.page.getByRole('textbox', { name, exact: true }).fill(text);
  }

  /** Presses a button that opens a picker, and picks `files`. */
  async pickFiles(buttonName: string | RegExp, files) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton(buttonName);
    await (await fileChooser).setFiles(files);
  }

  /** Presses a button that opens the share sheet, and returns the shared file's path. */
  async receiveSharedFile(buttonName: string | RegExp): Promise<string> {
    const download = this.page.waitForEvent('download');
    await this.pressButton(buttonName);
    return (await download).path();
  }

  /** Chooses a dev menu item that closes the menu when it is done. */
  async runDevAction(label: string) {
    await this.pressDevMenuItem(label);
    await this.waitForSheetToClose();
  }

  async changeDevSetting(label: string) {
    await this.pressDevMenuItem(label);
    await this.closeSheet();
  }

  async restartApp() {
    await this.page.goto('/');
    await this.page.getByTestId('dev-menu-handle').waitFor();
  }

  /** Starts a sync, as returning to the app does. */
  async enterForeground() {
    await this.page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  }

  async openDevMenu() {
    await this.page.getByTestId('dev-menu-handle').click();
  }

  /** Waits for consecutive frames with no DOM change, loading image or finite animation. */
  async waitUntilIdle() {
    await this.page.evaluate(async (requiredFrameCount) => {
      let idleFrameCount = 0;
      const observer = new MutationObserver(() => (idleFrameCount = 0));
      observer.observe(document.body, { attributes: true, childList: true, subtree: true });
      while (idleFrameCount < requiredFrameCount) {
        await new Promise(requestAnimationFrame);
        // A lazy image that is out of view would never complete.
        for (const image of document.querySelectorAll('img[loading]'))
          image.removeAttribute('loading');
        const isLoading = [...document.images].some((image) => !image.complete);
        const isAnimating = document
          .getAnimations()
          .some(
            ({ playState, effect }) =>
              playState === 'running' && effect?.getTiming().iterations === 1,
          );
        idleFrameCount = isLoading || isAnimating ? 0 : idleFrameCount + 1;
      }
      observer.disconnect();
    }, IDLE_FRAME_COUNT);
  }

  private async pressDevMenuItem(label: string) {
    await this.openDevMenu();
    await this.getText(label).click();
  }
}

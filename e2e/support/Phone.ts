import type { Locator, Page } from '@playwright/test';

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
    await this.waitForDevMenuToClose();
  }

  async changeDevSetting(label: string) {
    await this.pressDevMenuItem(label);
    await this.page.keyboard.press('Escape');
    await this.waitForDevMenuToClose();
  }

  async restartApp() {
    await this.page.goto('/');
    await this.page.getByTestId('dev-menu-handle').waitFor();
  }

  private async pressDevMenuItem(label: string) {
    await this.page.getByTestId('dev-menu-handle').click();
    await this.getText(label).click();
  }

  private async waitForDevMenuToClose() {
    await this.page.getByRole('heading', { name: 'Dev menu' }).waitFor({ state: 'detached' });
  }
}

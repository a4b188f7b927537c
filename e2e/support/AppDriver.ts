import type { Page } from '@playwright/test';
import type {} from '../../dev/preview/previewControls';
import {
  formatAppPath,
  type PreviewOptions,
} from '../../dev/preview/previewOptions';
import type { ScreenTarget } from '../../dev/simulator/launchOptions';

/** Operates the simulated phone. `window.preview` has every other control. */
export class AppDriver {
  readonly page: Page;
  private readonly previewUrl: string;

  constructor(page: Page, previewUrl: string) {
    this.page = page;
    this.previewUrl = previewUrl;
  }

  /** Storage and keychain persist, so a second call equals a relaunch. */
  async launch(options: PreviewOptions = {}): Promise<void> {
    // A navigation that changes only the URL fragment would not reload the page.
    await this.page.goto('about:blank');
    await this.page.goto(this.previewUrl + formatAppPath(options));
    await this.page.waitForFunction(() => window.preview?.isReady());
  }

  openScreen(target: ScreenTarget): Promise<void> {
    return this.page.evaluate(
      screen => window.preview.openScreen(screen),
      target,
    );
  }

  setConnected(isConnected: boolean): Promise<void> {
    return this.page.evaluate(
      value => window.preview.standIns.connectivity.setConnected(value),
      isConnected,
    );
  }

  getOpenedUrls(): Promise<string[]> {
    return this.page.evaluate(() => window.preview.standIns.links.openedUrls);
  }

  /** Enters `YYYY-MM-DD` or `HH:mm` in the open stand-in picker and confirms. */
  async pickDateTime(value: string): Promise<void> {
    const fields = value.includes(':')
      ? ['hour', 'minute']
      : ['year', 'month', 'day'];
    for (const [index, part] of value.split(/[-:]/).entries()) {
      await this.page.getByTestId(`picker-${fields[index]}`).fill(part);
    }
    await this.page.keyboard.press('Enter');
  }
}

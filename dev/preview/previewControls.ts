import type { Simulator } from '../simulator/createSimulator';
import type { ScreenTarget } from '../simulator/launchOptions';

/** What the app page exposes to the control panel and to Playwright. */
export interface PreviewControls extends Simulator {
  isReady(): boolean;
  openScreen(target: ScreenTarget): void;
}

declare global {
  interface Window {
    preview: PreviewControls;
  }
}

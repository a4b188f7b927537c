import type { Page } from '@playwright/test';
import type { TFunction } from 'i18next';
import type { PreviewOptions } from '../../dev/preview/previewOptions';
import type { AppDriver } from '../../e2e/support/AppDriver';
import type { Backend } from '../../e2e/support/startBackend';
import type { Language } from '../../src/i18n/language';

export interface ScenarioContext {
  app: AppDriver;
  page: Page;
  language: Language;
  /** The app's strings in `language`, for locators. */
  t: TFunction;
}

/** Each file in scenarios/ exports `scenarios: Scenario[]`. */
export interface Scenario {
  name: string;
  /** `server: 'real'` starts the real server with the sample data. */
  options?: PreviewOptions;
  /** Runs once before the variants, on the real server; returns further options. */
  prepare?(backend: Backend): Promise<PreviewOptions>;
  /** A test login that is signed in at launch, on the real server. */
  signedInAs?: string;
  /** A taller viewport shows a scrolling screen whole. */
  height?: number;
  /** Brings the launched app to the state to capture. */
  run?(context: ScenarioContext): Promise<unknown>;
}

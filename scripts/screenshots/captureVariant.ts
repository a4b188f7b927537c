import type { Browser } from '@playwright/test';
import { POSITIONS } from '../../dev/stand-ins/location';
import { AppDriver } from '../../e2e/support/AppDriver';
import { PHONE_CONTEXT } from '../../e2e/support/chromium';
import { createTranslator } from '../../e2e/support/translator';
import type { Scenario } from './scenario';
import type { Variant } from './variants';

const ACTION_TIMEOUT_MS = 20_000;
/** Covers the requests and transitions that follow a scenario's last step. */
const SETTLE_DELAY_MS = 700;

export interface Capture {
  variant: Variant;
  png: Buffer;
  /** Uncaught page errors and the scenario's own failure. */
  errors: string[];
}

/** A failed scenario is still captured, to show where it stopped. */
export async function captureVariant(
  browser: Browser,
  previewUrl: string,
  scenario: Scenario,
  variant: Variant,
): Promise<Capture> {
  const { language, colorScheme, fontScale, width } = variant;
  const page = await browser.newPage({
    ...PHONE_CONTEXT,
    colorScheme,
    deviceScaleFactor: 2,
    viewport: { width, height: scenario.height ?? variant.height },
  });
  const app = new AppDriver(page, previewUrl);
  const errors: string[] = [];
  page.on('pageerror', error => errors.push(error.stack ?? error.message));
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  try {
    await app.launch({
      position: POSITIONS.jouniehCentre,
      ...scenario.options,
      language,
      fontScale,
    });
    const t = createTranslator(language);
    await scenario.run?.({ app, page, language, t });
    await page.waitForTimeout(SETTLE_DELAY_MS);
    await page.waitForFunction(() =>
      [...document.images].every(image => image.complete),
    );
  } catch (error) {
    errors.push(String(error));
  }
  const png = await page.screenshot();
  await page.close();
  return { variant, png, errors };
}

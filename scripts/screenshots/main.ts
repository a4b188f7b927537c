import { chromium, type Browser } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { parseArgs } from 'node:util';
import { ROOT_DIRECTORY } from '../../dev/stack/paths';
import { findFreePort, LOOPBACK_HOST } from '../../dev/stack/ports';
import { startBuiltPreview } from '../../dev/stack/previewServer';
import { SetupError } from '../../dev/stack/SetupError';
import { getChromiumOptions } from '../../e2e/support/chromium';
import {
  buildBackend,
  startBackend,
  type Backend,
} from '../../e2e/support/startBackend';
import { captureVariant, type Capture } from './captureVariant';
import { drawContactSheet } from './drawContactSheet';
import { loadScenarios } from './loadScenarios';
import type { Scenario } from './scenario';
import { QUICK_VARIANT_FILTERS, selectVariants } from './variants';

const { values: flags, positionals: scenarioFilters } = parseArgs({
  allowPositionals: true,
  options: { variants: { type: 'string' }, quick: { type: 'boolean' } },
});
const variants = selectVariants(
  flags.quick ? QUICK_VARIANT_FILTERS : (flags.variants?.split(',') ?? []),
);

function needsBackend({ options, prepare, signedInAs }: Scenario): boolean {
  return options?.server === 'real' || Boolean(prepare ?? signedInAs);
}

async function prepareScenario(
  scenario: Scenario,
  backend: Backend,
): Promise<Scenario> {
  const options = {
    ...scenario.options,
    ...(await scenario.prepare?.(backend)),
  };
  if (scenario.signedInAs) {
    const { token } = await backend.signIn(scenario.signedInAs);
    options.keychainItems = { token };
  }
  return { ...scenario, options: { ...options, server: 'real' } };
}

async function captureScenario(
  browser: Browser,
  previewUrl: string,
  scenario: Scenario,
): Promise<void> {
  const directory = path.join(ROOT_DIRECTORY, 'screenshots', scenario.name);
  await mkdir(directory, { recursive: true });
  const captures: Capture[] = [];
  for (const variant of variants) {
    const capture = await captureVariant(
      browser,
      previewUrl,
      scenario,
      variant,
    );
    captures.push(capture);
    await writeFile(path.join(directory, `${variant.name}.png`), capture.png);
    if (capture.errors.length > 0) {
      console.error(`${scenario.name} ${variant.name}: ${capture.errors[0]}`);
      process.exitCode = 1;
      break;
    }
  }
  await writeFile(`${directory}.png`, await drawContactSheet(captures));
  console.log(`screenshots/${scenario.name}.png`);
}

async function captureScreenshots(): Promise<void> {
  const scenarios = loadScenarios(scenarioFilters);
  if (scenarios.length === 0 || variants.length === 0) {
    throw new SetupError('The filters match no scenario or no variant.');
  }
  const apiPort = await findFreePort();
  const preview = await startBuiltPreview(`http://${LOOPBACK_HOST}:${apiPort}`);
  const browser = await chromium.launch(getChromiumOptions());
  let backend: Backend | undefined;
  try {
    if (scenarios.some(needsBackend)) {
      await buildBackend();
      backend = await startBackend(apiPort);
      await backend.loadSampleData();
    }
    for (const scenario of scenarios) {
      const prepared =
        backend && needsBackend(scenario)
          ? await prepareScenario(scenario, backend)
          : scenario;
      await captureScenario(browser, preview.url, prepared);
    }
  } finally {
    await browser.close();
    await backend?.stop();
    await preview.stop();
  }
}

captureScreenshots().catch(error => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});

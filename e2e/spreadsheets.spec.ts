import type { Page } from '@playwright/test';
import { callApi } from '../src/api/callApi';
import { expect, test } from './support/fixtures';
import { createAdmin } from './support/staffActions';
import { launchSignedIn, pressButton } from './support/staffSession';
import type { Backend, StaffSession } from './support/startBackend';

const SCREEN = { name: 'Spreadsheet' } as const;

function createCsv(faultyIndex?: number): Buffer {
  const rows = Array.from({ length: 200 }, (_row, index) => {
    const lat = index === faultyIndex ? 40 : 33.5 + index / 1000;
    return `Chapel ${index},Sarba,${lat},35.6,Sun,6:30 pm`;
  });
  return Buffer.from(
    ['Name,Grouping,Latitude,Longitude,Days,Time', ...rows].join('\n'),
  );
}

async function pickFile(
  page: Page,
  name: string,
  buffer: Buffer,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a file/);
  await (await chooser).setFiles({ name, mimeType: '', buffer });
}

async function setUpAdmin(backend: Backend): Promise<StaffSession> {
  await backend.runCli('seed');
  return createAdmin(backend);
}

test('a 200-row file is corrected, imported, and adds nothing the second time', async ({
  app,
  backend,
  page,
}) => {
  const admin = await setUpAdmin(backend);
  await launchSignedIn(app, admin, SCREEN);

  await pickFile(page, 'chapels.csv', createCsv(56));
  await page.getByText(/Row 58.*Latitude.*column C/).waitFor();
  await pickFile(page, 'chapels.csv', createCsv());
  await pressButton(page, 'Import');
  await page.getByText('Your file was imported').waitFor();
  await pressButton(page, 'Close the file');
  await pickFile(page, 'chapels.csv', createCsv());
  await page.getByText('Nothing to import').waitFor();

  const churches = await callApi(() => admin.api.GET('/staff/churches'));
  expect(
    churches.filter(({ nameEn }) => /^Chapel \d+$/.test(nameEn ?? '')),
  ).toHaveLength(200);
});

for (const [button, expectedText] of [
  [/^Export your churches/, 'Everything in this file is already saved.'],
  [/^Empty template/, 'This file has no churches under its header row.'],
] as const) {
  test(`the workbook of ${button.source} imports with no change`, async ({
    app,
    backend,
    page,
  }) => {
    await launchSignedIn(app, await setUpAdmin(backend), SCREEN);
    await pressButton(page, button);
    const sharedFile = await page.waitForFunction(
      () => window.preview.standIns.share.sharedFiles[0],
    );
    const { name, base64 } = await sharedFile.jsonValue();

    await pickFile(page, name, Buffer.from(base64, 'base64'));

    await page.getByText('Nothing to import').waitFor();
    await expect(page.getByText(expectedText)).toBeVisible();
  });
}

import { MAX_SPREADSHEET_BYTES } from '@naqous/domain';
import { screen, waitFor } from '@testing-library/react-native';
import {
  buildImportIssue,
  buildImportReport,
} from '../../../dev/fake-server/bulkFixtures';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { createStaffOptions } from '../../../dev/fake-server/staffOptions';
import { spyOnBackButton } from '../../support/androidBackButton';
import { renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/staffScreens';

const IMPORT_ROUTE = 'POST /staff/spreadsheets/import';
const FILE = { name: 'parishes.csv', base64: btoa('Name,Town') };
const SERVER_FILE = {
  name: 'naqous.csv',
  mimeType: 'text/csv',
  base64: 'TmFtZQ==',
};

afterEach(() => jest.restoreAllMocks());

async function openScreen(report = buildImportReport()) {
  const routes = {
    [IMPORT_ROUTE]: { body: report },
    'GET /staff/spreadsheets/{kind}': { body: SERVER_FILE },
  };
  const app = await renderApp({
    ...createStaffOptions({ routes }),
    screen: { name: 'Spreadsheet' },
  });
  await screen.findByText('How importing works');
  app.standIns.filePicker.file = FILE;
  const listRequests = () =>
    app.fakeServer.requests.filter(({ path }) =>
      path.startsWith('/staff/spreadsheets'),
    );
  return {
    app,
    listRequests,
    pickFile: () => pressControl('Choose a file to import'),
  };
}

it.each([
  [/Empty template/, '/staff/spreadsheets/template'],
  [/Export your churches/, '/staff/spreadsheets/export'],
])('%s shares the file of %s', async (name, path) => {
  const { app, listRequests } = await openScreen();

  await pressControl(name);

  await waitFor(() =>
    expect(app.standIns.share.sharedFiles).toEqual([SERVER_FILE]),
  );
  expect(listRequests()).toMatchObject([
    { path, query: { format: 'xlsx', language: 'en' } },
  ]);
});

it('shows a failed download', async () => {
  const { app } = await openScreen();
  app.fakeServer.routes['GET /staff/spreadsheets/{kind}'] = createErrorReply(
    503,
    'service_unavailable',
  );

  await pressControl(/Empty template/);

  expect(await screen.findByText(/The server is busy/)).toBeOnTheScreen();
});

it('shows the changes of a dry run before anything is saved', async () => {
  const { listRequests, pickFile } = await openScreen();

  await pickFile();

  expect(
    await screen.findByText('New: Mass · Sun · 10:00 am'),
  ).toBeOnTheScreen();
  expect(listRequests()).toMatchObject([
    { body: { base64: FILE.base64, dryRun: true } },
  ]);
});

it('imports the checked file on confirmation', async () => {
  const { app, listRequests, pickFile } = await openScreen();
  await pickFile();
  await screen.findByText('Ready to import');
  app.fakeServer.routes[IMPORT_ROUTE] = {
    body: buildImportReport({ isApplied: true }),
  };

  await pressControl('Import');

  expect(await screen.findByText('Your file was imported')).toBeOnTheScreen();
  expect(listRequests()[1].body).toMatchObject({
    base64: FILE.base64,
    dryRun: false,
  });
});

it('names the row, column, value and fix of an error', async () => {
  const { pickFile } = await openScreen(
    buildImportReport({ errors: [buildImportIssue()] }),
  );

  await pickFile();

  expect(
    await screen.findByText(/Row 58.*Latitude.*column L/),
  ).toBeOnTheScreen();
  expect(screen.getByText(/^.40.$/)).toBeOnTheScreen();
  expect(screen.getByText(/Location must be in Lebanon/)).toBeOnTheScreen();
});

it.each([
  ['has an error', { errors: [buildImportIssue()] }, 'Nothing was imported'],
  ['changes nothing', { churches: [] }, 'Nothing to import'],
])('offers no import of a file that %s', async (_name, report, text) => {
  const { pickFile } = await openScreen(buildImportReport(report));

  await pickFile();

  await screen.findByText(text);
  expect(screen.queryByRole('button', { name: 'Import' })).toBeNull();
});

it('shows an error that arose after the dry run', async () => {
  const { app, pickFile } = await openScreen();
  await pickFile();
  await screen.findByText('Ready to import');
  app.fakeServer.routes[IMPORT_ROUTE] = {
    body: buildImportReport({
      errors: [buildImportIssue({ code: 'stale_record' })],
    }),
  };

  await pressControl('Import');

  expect(
    await screen.findByText(/changed after the file was exported/),
  ).toBeOnTheScreen();
});

it('reveals the rest of a long list on request', async () => {
  const errors = Array.from({ length: 20 }, (_issue, index) =>
    buildImportIssue({ row: index + 2 }),
  );
  const { pickFile } = await openScreen(buildImportReport({ errors }));
  await pickFile();

  await pressControl('Show more');

  expect(screen.getByText(/Row 21/)).toBeOnTheScreen();
});

it('refuses a file over the size limit without sending it', async () => {
  const { app, listRequests, pickFile } = await openScreen();
  app.standIns.filePicker.file = {
    ...FILE,
    sizeBytes: MAX_SPREADSHEET_BYTES + 1,
  };

  await pickFile();

  expect(
    await screen.findByText(/Split it into files under 20 MB/),
  ).toBeOnTheScreen();
  expect(listRequests()).toEqual([]);
});

it('checks the same file again after a failure', async () => {
  const { app, pickFile } = await openScreen();
  app.fakeServer.routes[IMPORT_ROUTE] = createErrorReply(500, 'internal_error');
  await pickFile();
  await screen.findByText('The file was not checked');
  app.fakeServer.routes[IMPORT_ROUTE] = { body: buildImportReport() };

  await pressControl('Retry');

  expect(await screen.findByText('Ready to import')).toBeOnTheScreen();
});

it('disables the import while offline', async () => {
  const { app, pickFile } = await openScreen();
  await pickFile();
  await screen.findByText('Ready to import');

  await app.setConnected(false);

  expect(screen.getByText('Connect to save')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('closes the file, not the screen, on Android’s back button', async () => {
  const { pickFile } = await openScreen();
  const pressBack = spyOnBackButton();
  await pickFile();
  await screen.findByText('Ready to import');

  await pressBack();

  expect(screen.getByText('How importing works')).toBeOnTheScreen();
});

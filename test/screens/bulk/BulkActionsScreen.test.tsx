import { screen } from '@testing-library/react-native';
import { buildCopyPreview } from '../../../dev/fake-server/bulkFixtures';
import {
  createErrorReply,
  type RouteTable,
} from '../../../dev/fake-server/routeTable';
import { STAFF_READ_ROUTES } from '../../../dev/fake-server/staffFixtures';
import { createStaffOptions } from '../../../dev/fake-server/staffOptions';
import { renderApp } from '../../support/renderApp';
import { pressControl } from '../../support/staffScreens';

const PREVIEW_ROUTE = 'POST /staff/bulk/preview-timetable-copy';
const COPY_ROUTE = 'POST /staff/bulk/copy-timetable';

async function openScreen(overrides: RouteTable = {}) {
  const routes = {
    ...STAFF_READ_ROUTES,
    [PREVIEW_ROUTE]: { body: buildCopyPreview() },
    ...overrides,
    'POST /staff/bulk/{action}': { body: { changedChurchCount: 1 } },
  };
  const app = await renderApp({
    ...createStaffOptions({ routes }),
    screen: { name: 'BulkActions' },
  });
  const getLastBody = (action: string) =>
    app.fakeServer.requests
      .filter(({ path }) => path === `/staff/bulk/${action}`)
      .at(-1)?.body;
  return { app, getLastBody };
}

async function chooseAction(name: string): Promise<void> {
  await pressControl(/Saint Elias/, 'checkbox');
  await pressControl('Choose an action');
  await pressControl(name);
}

async function previewReplacement(): Promise<void> {
  await chooseAction('Copy a timetable');
  await pressControl('Replace', 'radio');
  await pressControl(/Copy from/);
  await pressControl(/Saint George/, 'radio');
  await screen.findByText('Times to delete');
}

it('selects only the churches of the chosen town', async () => {
  await openScreen();
  await pressControl('Town');
  await pressControl('Saida', 'radio');

  await pressControl(/Select all/, 'checkbox');

  expect(screen.getByText('1 church selected')).toBeOnTheScreen();
});

it('says when the filter hides selected churches', async () => {
  await openScreen();
  await pressControl(/Select all/, 'checkbox');

  await pressControl('Town');
  await pressControl('Saida', 'radio');

  expect(
    screen.getByText('Also selected, outside this filter: 3'),
  ).toBeOnTheScreen();
});

it.each([
  ['Publish', true],
  ['Unpublish', false],
])('%s sends published: %s for the selection', async (action, published) => {
  const { getLastBody } = await openScreen();
  await chooseAction(action);

  await pressControl(`${action} now`);

  await screen.findByText('1 church changed');
  expect(getLastBody('set-published')).toEqual({
    churchIds: ['saint-elias-saida'],
    published,
  });
});

it('moves the selection to a grouping', async () => {
  const { getLastBody } = await openScreen();
  await chooseAction('Move to a grouping');
  await pressControl(/^Grouping.+Choose/);
  await pressControl(/Sarba/, 'radio');

  await pressControl('Move');

  await screen.findByText('1 church changed');
  expect(getLastBody('assign-grouping')).toEqual({
    churchIds: ['saint-elias-saida'],
    groupingId: 'sarba',
  });
});

it('lists the times that a replacement deletes', async () => {
  await openScreen();

  await previewReplacement();

  expect(screen.getByText(/Mass · 5:00.pm · .*Saturday/)).toBeOnTheScreen();
});

it('confirms a copy with the digest of its preview', async () => {
  const { getLastBody } = await openScreen();
  await previewReplacement();

  await pressControl('Delete and replace');

  await screen.findByText('1 church changed');
  expect(getLastBody('copy-timetable')).toEqual({
    churchIds: ['saint-elias-saida'],
    sourceChurchId: 'saint-george-sarba',
    mode: 'replace',
    digest: 'first-digest',
  });
});

it('shows a new preview when the times changed meanwhile', async () => {
  const { app } = await openScreen({
    [COPY_ROUTE]: createErrorReply(409, 'version_conflict'),
  });
  await previewReplacement();
  app.fakeServer.routes[PREVIEW_ROUTE] = {
    body: buildCopyPreview({ deletedRuleCount: 17 }),
  };

  await pressControl('Delete and replace');

  await screen.findByText(/nothing was copied/);
  expect(screen.getByText('17')).toBeOnTheScreen();
});

it('keeps the selection after a refusal', async () => {
  const { app } = await openScreen();
  await chooseAction('Publish');
  app.fakeServer.switches.isForbidden = true;

  await pressControl('Publish now');

  await screen.findByText('No permission for this grouping');
  expect(screen.getAllByText('1 church selected')).not.toHaveLength(0);
});

it('leaves sign-in uncovered when the session ends', async () => {
  const { app } = await openScreen();
  await chooseAction('Publish');
  app.fakeServer.routes['POST /staff/bulk/{action}'] = createErrorReply(
    401,
    'unauthenticated',
  );

  await pressControl('Publish now');

  await screen.findByText('You have been signed out', {
    includeHiddenElements: true,
  });
  expect(
    screen.queryByText('Publish now', { includeHiddenElements: true }),
  ).toBeNull();
});

it('disables the actions while offline', async () => {
  const { app } = await openScreen();
  await pressControl(/Saint Elias/, 'checkbox');

  await app.setConnected(false);

  expect(screen.getByText('Connect to save')).toBeOnTheScreen();
  expect(
    screen.getByRole('button', { name: 'Choose an action' }),
  ).toBeDisabled();
});

it('offers an import when there are no churches', async () => {
  await openScreen({ 'GET /staff/churches': { body: [] } });

  expect(
    await screen.findByRole('button', { name: 'Import a file' }),
  ).toBeOnTheScreen();
});

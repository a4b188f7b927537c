import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import type { ChurchInput } from '../../../dev/fake-server/builders';
import type { LaunchOptions } from '../../../dev/simulator/launchOptions';
import { renderApp, type RenderedApp } from '../../support/renderApp';
import { navigationRef } from '../../../src/navigation/navigationRef';

const PLACEHOLDER = 'Church, saint, town or diocese';
const CHURCHES: ChurchInput[] = [
  {
    id: 'elie',
    nameEn: 'Saint-Élie',
    town: 'Antelias',
    groupingId: 'antelias',
    lat: 33.9166,
    rules: [
      { startTime: '08:00' },
      { startTime: '11:00', serviceLanguage: 'english' },
    ],
  },
  {
    id: 'rita',
    nameEn: 'Saint Rita',
    rules: [{ eventType: 'rosary', weekdays: [1] }],
  },
  { id: 'joseph', nameEn: 'Saint Joseph', groupingId: 'jesuits', lat: 33.89 },
];

async function renderSearch(options: LaunchOptions = {}): Promise<RenderedApp> {
  const app = await renderApp({
    screen: { name: 'Search' },
    catalogue: { churches: CHURCHES },
    ...options,
  });
  await screen.findByLabelText(PLACEHOLDER);
  return app;
}

function submitQuery(query: string): void {
  fireEvent.changeText(screen.getByLabelText(PLACEHOLDER), query);
  fireEvent(screen.getByLabelText(PLACEHOLDER), 'submitEditing');
}

async function pressControl(
  role: 'button' | 'radio',
  name: string | RegExp,
): Promise<void> {
  await userEvent.press(await screen.findByRole(role, { name }));
}

async function expectResults(names: string[]): Promise<void> {
  await waitFor(() =>
    expect(
      screen.queryAllByText(/^Saint/).map(({ props }) => props.children),
    ).toEqual(names),
  );
}

describe('Search', () => {
  it('offers dioceses with their counts before typing', async () => {
    await renderSearch();

    expect(
      screen.getByRole('button', { name: /^Antelias, .*1 church$/ }),
    ).toBeOnTheScreen();
  });

  it('lists the churches of a browsed order', async () => {
    await renderSearch();

    await pressControl('button', /^Jesuits/);

    await expectResults(['Saint Joseph']);
  });

  it('lists matches nearest first', async () => {
    await renderSearch();

    submitQuery('saint');

    await expectResults(['Saint Rita', 'Saint-Élie', 'Saint Joseph']);
  });

  it('lists matches alphabetically without a reference point', async () => {
    await renderSearch({ permission: 'denied' });

    submitQuery('saint');

    await expectResults(['Saint-Élie', 'Saint Joseph', 'Saint Rita']);
  });

  it('opens Church Detail from a result', async () => {
    await renderSearch();
    submitQuery('antelias st elie');

    await userEvent.press(await screen.findByText('Saint-Élie'));

    expect(navigationRef.getCurrentRoute()).toMatchObject({
      name: 'ChurchDetail',
      params: { churchId: 'elie' },
    });
  });

  it('shows the next service in the chosen language', async () => {
    await renderSearch();

    await pressControl('button', 'Language');
    await pressControl('radio', 'English');

    await expectResults(['Saint-Élie']);
    expect(screen.getByText(/tomorrow 11:00/)).toBeOnTheScreen();
  });

  it('shows the default types on their chip', async () => {
    await renderSearch({ settings: { defaultTypes: ['rosary'] } });

    expect(
      screen.getByRole('button', { name: 'Prayer: Rosary' }),
    ).toBeSelected();
  });

  it('filters by the default types', async () => {
    await renderSearch({ settings: { defaultTypes: ['rosary'] } });

    submitQuery('saint');

    await expectResults(['Saint Rita']);
  });

  it('can show the churches that the default types exclude', async () => {
    await renderSearch({ settings: { defaultTypes: ['rosary'] } });
    submitQuery('joseph');

    await pressControl('button', 'Show');

    await expectResults(['Saint Joseph']);
  });

  it('says when no church matches', async () => {
    await renderSearch();

    submitQuery('charbel');

    expect(
      await screen.findByText('No churches match — try fewer filters'),
    ).toBeOnTheScreen();
  });

  it('returns to browsing on reset', async () => {
    await renderSearch();
    await pressControl('button', /^Jesuits/);

    await pressControl('button', 'Reset');

    expect(await screen.findByText('Maronite dioceses')).toBeOnTheScreen();
  });

  it('drops a church that a sync removes', async () => {
    const app = await renderSearch();
    submitQuery('saint');

    app.fakeServer.catalogue.removeChurch('rita');
    await app.advanceMinutes(60);

    await expectResults(['Saint-Élie', 'Saint Joseph']);
  });

  it('drops a day filter once that day has passed', async () => {
    const app = await renderSearch();
    await pressControl('button', 'Day');
    await pressControl('radio', /^Today/);

    await app.advanceMinutes(24 * 60);

    expect(screen.getByRole('button', { name: 'Day' })).not.toBeSelected();
  });

  it('searches the cache offline, under a banner', async () => {
    const app = await renderSearch();
    await app.setConnected(false);

    submitQuery('rita');

    await expectResults(['Saint Rita']);
    expect(screen.getByText(/Last updated/)).toBeOnTheScreen();
  });
});

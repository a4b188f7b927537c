import { fireEvent, screen } from '@testing-library/react-native';
import { POSITIONS } from '../../../dev/stand-ins/location';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const CHURCH = {
  id: 'Saint Maron',
  lon: 35.63,
  rules: [{ startTime: '10:00' }],
};
const DETAIL = {
  name: 'ChurchDetail',
  params: { churchId: CHURCH.id },
} as const;

function createStarredItems() {
  const value = [{ churchId: CHURCH.id, addedAt: '2027-01-01T00:00:00.000Z' }];
  return { favourites: JSON.stringify({ version: 1, value }) };
}

describe('a Sunday mass that changed from 09:15 to 08:00 on 1 June', () => {
  test.each([
    ['Home', { name: 'Home' } as const],
    ['Favourites', { name: 'Favourites' } as const],
    ['Church Detail', DETAIL],
  ])('%s shows only 08:00 on 5 June', async (_, target) => {
    const rules = [
      { startTime: '09:15', validUntil: '2027-05-31' },
      { startTime: '08:00', validFrom: '2027-06-01' },
    ];
    await renderApp({
      now: '2027-06-05T18:00:00+03:00',
      catalogue: { churches: [{ ...CHURCH, rules }] },
      storageItems: createStarredItems(),
      screen: target,
    });
    await screen.findAllByText(/8:00/);
    expect(screen.queryByText(/9:15/)).toBeNull();
  });
});

test("a mass at 00:00 on Christmas is tonight's midnight mass in Soonest", async () => {
  await renderApp({
    now: '2027-12-24T23:00:00+02:00',
    catalogue: {
      churches: [{ ...CHURCH, rules: [{ weekdays: [6], startTime: '00:00' }] }],
    },
  });
  const [card] = await screen.findAllByTestId('prayer-card');
  expect(card).toHaveTextContent(/Tonight’s midnight mass/);
});

test('a phone in Toronto shows Beirut time, labelled', async () => {
  await renderApp({
    now: '2027-01-14T20:00:00-05:00',
    timeZone: 'America/Toronto',
    catalogue: { churches: [CHURCH] },
  });
  expect(await screen.findByTestId('church-row')).toHaveTextContent(
    /Sunday 10:00 am \(Lebanon time\)/,
  );
});

describe('in the background from Saturday 23:50 to Sunday 07:00', () => {
  async function renderAfterNight(): Promise<RenderedApp> {
    const app = await renderApp({
      now: '2027-06-12T23:50:00+03:00',
      catalogue: { churches: [CHURCH] },
    });
    await screen.findByText('Mass · tomorrow 10:00 am');
    await app.advanceMinutes(430);
    return app;
  }

  test('"today" is recomputed', async () => {
    await renderAfterNight();
    expect(screen.getByText('Mass · today 10:00 am')).toBeOnTheScreen();
  });

  test('Soonest covers the new window', async () => {
    await renderAfterNight();
    expect(screen.getAllByTestId('prayer-card')[1]).toHaveTextContent(
      /Next Sunday/,
    );
  });

  test('a sync starts', async () => {
    const { fakeServer } = await renderAfterNight();
    expect(
      fakeServer.requests.filter(({ path }) => path === '/catalogue'),
    ).toHaveLength(2);
  });
});

describe('a device position in Paris', () => {
  test('asks to pick an area', async () => {
    await renderApp({ position: POSITIONS.paris });
    expect(await screen.findByText('Pick an area')).toBeOnTheScreen();
  });

  test('shows no distances', async () => {
    await renderApp({ position: POSITIONS.paris });
    await screen.findAllByTestId('church-row');
    expect(screen.queryByText(/\d km/)).toBeNull();
  });
});

describe('a starred church that is unpublished', () => {
  async function renderUnpublished(): Promise<RenderedApp> {
    const app = await renderApp({
      catalogue: { churches: [CHURCH, { id: 'Other' }] },
      storageItems: createStarredItems(),
    });
    await screen.findAllByText(CHURCH.id);
    app.fakeServer.catalogue.removeChurch(CHURCH.id);
    await app.advanceMinutes(1);
    return app;
  }

  test('is gone from Home', async () => {
    await renderUnpublished();
    expect(screen.queryByText(CHURCH.id)).toBeNull();
  });

  test('is gone from the map', async () => {
    await renderUnpublished();
    fireEvent.press(screen.getByRole('radio', { name: 'Map' }));
    await screen.findByLabelText('Other · Jounieh');
    expect(screen.queryByLabelText(/Saint Maron/)).toBeNull();
  });

  test('is gone from Favourites', async () => {
    await (await renderUnpublished()).openScreen({ name: 'Favourites' });
    expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
  });

  test('is back in Favourites when it is republished', async () => {
    const app = await renderUnpublished();
    await app.openScreen({ name: 'Favourites' });
    app.fakeServer.catalogue.putChurch(CHURCH);
    await app.advanceMinutes(1);
    expect(screen.getByText(CHURCH.id)).toBeOnTheScreen();
  });
});

test('Arabic shows 10 October with its Levantine month and Western digits', async () => {
  await renderApp({
    language: 'ar',
    now: '2027-10-10T08:00:00+03:00',
    catalogue: { churches: [CHURCH] },
    screen: DETAIL,
  });
  expect(await screen.findByText('الأحد 10 تشرين الأول')).toBeOnTheScreen();
});

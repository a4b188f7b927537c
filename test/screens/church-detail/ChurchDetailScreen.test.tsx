import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ChurchInput } from '../../../dev/fake-server/builders';
import { createFakeCatalogue } from '../../../dev/fake-server/createFakeCatalogue';
import type { LaunchOptions } from '../../../dev/simulator/launchOptions';
import { renderApp } from '../../support/renderApp';

const CHURCH = {
  id: 'maron',
  nameEn: 'Saint Maron',
  nameAr: 'مار مارون',
  lat: 33.98,
  lon: 35.63,
  addressText: 'Main Street',
  phone: '+9619123456',
  rules: [{ startTime: '10:00' }],
};

async function renderDetail(
  changes: Partial<ChurchInput> = {},
  options: LaunchOptions = {},
) {
  const app = await renderApp({
    ...options,
    catalogue: { ...options.catalogue, churches: [{ ...CHURCH, ...changes }] },
    screen: { name: 'ChurchDetail', params: { churchId: CHURCH.id } },
  });
  await screen.findByRole('button', { name: 'Directions' });
  return app;
}

function pressButton(name: string): Promise<void> {
  return act(async () => fireEvent.press(screen.getByRole('button', { name })));
}

test('shows the denomination, grouping and address', async () => {
  await renderDetail();
  expect(
    screen.getByText('Maronite · Diocese of Jounieh · Main Street, Jounieh'),
  ).toBeOnTheScreen();
});

test('an unassigned grouping is not presented as a diocese', async () => {
  const groupings = createFakeCatalogue().groupings.map(grouping => ({
    ...grouping,
    isUnassigned: true,
  }));
  await renderDetail({}, { catalogue: { groupings } });
  expect(screen.getByText('Maronite · Main Street, Jounieh')).toBeOnTheScreen();
});

test('a missing name falls back to the other language', async () => {
  await renderDetail({ nameEn: null });
  expect(screen.getByRole('heading', { name: 'مار مارون' })).toBeOnTheScreen();
});

test('a church outside the nearest ten has road figures', async () => {
  await renderApp({
    screen: { name: 'ChurchDetail', params: { churchId: 'saint-elias-saida' } },
  });
  expect(await screen.findByText(/^2 h \d+ min · 72 km$/)).toBeOnTheScreen();
});

test('offline, the distance is a labelled straight line', async () => {
  await (await renderDetail()).setConnected(false);
  expect(screen.getByText('≈ 1.1 km (straight line)')).toBeOnTheScreen();
});

describe('Directions', () => {
  test("hands the church's position to a map app", async () => {
    const { standIns } = await renderDetail();
    await pressButton('Directions');
    expect(standIns.links.openedUrls).toEqual([
      expect.stringContaining('33.98,35.63'),
    ]);
  });

  test('warns before leading to an approximate position', async () => {
    await renderDetail({ positionAccuracy: 'approximate' });
    await pressButton('Directions');
    expect(screen.getByText('The location is approximate')).toBeOnTheScreen();
  });

  test('opens after the warning is accepted', async () => {
    const { standIns } = await renderDetail({
      positionAccuracy: 'approximate',
    });
    await pressButton('Directions');
    await pressButton('Directions to the town');
    expect(standIns.links.openedUrls).toHaveLength(1);
  });

  test('says when no app opens', async () => {
    const { standIns } = await renderDetail();
    standIns.links.unsupportedPrefixes = [''];
    await pressButton('Directions');
    expect(screen.getByText('No map app could be opened.')).toBeOnTheScreen();
  });
});

describe('contacts', () => {
  test('Call opens the dialer, also offline', async () => {
    const app = await renderDetail();
    await app.setConnected(false);
    await pressButton('Call');
    expect(app.standIns.links.openedUrls).toEqual(['tel:+9619123456']);
  });

  test('an empty field has no button', async () => {
    await renderDetail();
    expect(screen.queryByRole('button', { name: 'WhatsApp' })).toBeNull();
  });

  test('a failure to open shows the value', async () => {
    const { standIns } = await renderDetail();
    standIns.links.unsupportedPrefixes = ['tel:'];
    await pressButton('Call');
    expect(screen.getByText(/could open .\+9619123456/)).toBeOnTheScreen();
  });
});

describe('the timetable', () => {
  test('says when no times are published', async () => {
    await renderDetail({ rules: [] });
    expect(screen.getByText('Times not yet published')).toBeOnTheScreen();
  });

  test('shows when the times were confirmed', async () => {
    await renderDetail({ timesConfirmedAt: '2027-05-30T22:00:00.000Z' });
    expect(
      screen.getByText('Times confirmed on 31 May 2027'),
    ).toBeOnTheScreen();
  });

  test("warns after a year, despite yesterday's contact edit", async () => {
    await renderDetail(
      {
        timesConfirmedAt: '2025-11-01T09:00:00.000Z',
        updatedAt: '2027-01-10T09:00:00.000Z',
      },
      { now: '2027-01-11T12:00:00+02:00' },
    );
    expect(
      screen.getByText('These times may be out of date'),
    ).toBeOnTheScreen();
  });

  test('is shared with a map link', async () => {
    const { standIns } = await renderDetail();
    await pressButton('Share this week’s times');
    expect(standIns.share.sharedTexts[0]).toMatch(
      /Saint Maron.*10:00.*https:.*33\.98,35\.63/s,
    );
  });
});

test('the star adds the church to Favourites', async () => {
  const app = await renderDetail();
  await pressButton('Add Saint Maron to favourites');
  await app.relaunch();
  await app.openScreen({ name: 'Favourites' });
  expect(await screen.findByText('Saint Maron')).toBeOnTheScreen();
});

test('a church removed while it is open says so', async () => {
  const app = await renderDetail();
  app.fakeServer.catalogue.removeChurch(CHURCH.id);
  await app.advanceMinutes(1);
  expect(screen.getByText('This church is no longer listed')).toBeOnTheScreen();
});

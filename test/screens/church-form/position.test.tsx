import { fireEvent, screen } from '@testing-library/react-native';
import { SAINT_GEORGE } from '../../../dev/fake-server/staffFixtures';
import {
  fillField,
  listRequests,
  pressControl,
  waitForRequest,
} from '../../support/staffScreens';
import {
  CREATE_ROUTE,
  openNewChurch,
  openSaintGeorge,
  typePosition,
  UPDATE_ROUTE,
} from './churchFormSteps';

async function chooseZahle() {
  await pressControl('Search an address');
  await fillField('Town or village', 'Zahle');
  await pressControl('Zahle');
}

test.each([
  ['latitude 40', '40', '35.6'],
  ['0,0', '0', '0'],
  ['swapped coordinates', '35.6', '33.98'],
])(
  '%s is blocked with "Location must be in Lebanon"',
  async (_name, lat, lon) => {
    const app = await openNewChurch();
    await typePosition(lat, lon);

    await pressControl('Save');

    expect(
      await screen.findAllByText('Location must be in Lebanon'),
    ).not.toEqual([]);
    expect(listRequests(app, CREATE_ROUTE)).toEqual([]);
  },
);

test('coordinates take Arabic-Indic digits and decimal commas', async () => {
  const app = await openNewChurch();
  await typePosition('٣٣٫٩٨', '35,62');

  await pressControl('Save');

  expect((await waitForRequest(app, CREATE_ROUTE)).body).toMatchObject({
    lat: 33.98,
    lon: 35.62,
    positionAccuracy: 'exact',
  });
});

test('a pasted pair fills both coordinates', async () => {
  await openNewChurch();

  await fillField('Latitude', '33.98, 35.62');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('33.98');
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('35.62');
});

test('a pair typed key by key is split when the field is left', async () => {
  await openNewChurch();
  for (const character of '33.98, 35.62') {
    const { value } = screen.getByLabelText('Latitude').props;
    await fillField('Latitude', value + character);
  }

  fireEvent(screen.getByLabelText('Latitude'), 'blur');

  expect(await screen.findByDisplayValue('33.98')).toBeOnTheScreen();
  expect(screen.getByLabelText('Longitude')).toHaveDisplayValue('35.62');
});

test('moving the pin keeps a corrected Arabic town', async () => {
  await openNewChurch();
  await chooseZahle();
  await fillField('Town in Arabic', 'زحلة المعلّقة');

  await pressControl('Use my position');

  expect(screen.getByLabelText('Town in Arabic')).toHaveDisplayValue(
    'زحلة المعلّقة',
  );
});

test('a moved pin can be put back', async () => {
  await openSaintGeorge();
  await chooseZahle();

  await pressControl('Undo');

  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('33.9812345');
  expect(screen.queryByText('Approximate position')).toBeNull();
});

test('an address search gives an approximate position and its town', async () => {
  const app = await openNewChurch();
  await chooseZahle();

  await pressControl('Save');

  expect((await waitForRequest(app, CREATE_ROUTE)).body).toMatchObject({
    lat: 33.85,
    lon: 35.9,
    positionAccuracy: 'approximate',
    town: 'Zahle',
    townAr: 'زحلة',
  });
});

test('an address search keeps a stored town', async () => {
  await openSaintGeorge();

  await chooseZahle();

  expect(screen.getByLabelText('Town in English')).toHaveDisplayValue('Sarba');
});

test('an approximate position survives an edit of another field', async () => {
  const app = await openSaintGeorge({
    'GET /staff/churches/{id}': {
      body: { ...SAINT_GEORGE, positionAccuracy: 'approximate' },
    },
  });
  await fillField('Phone', '03 123 456');

  await pressControl('Save');

  expect((await waitForRequest(app, UPDATE_ROUTE)).body).toMatchObject({
    positionAccuracy: 'approximate',
  });
});

test("the phone's position is exact", async () => {
  const app = await openNewChurch({ position: { lat: 34.1, lon: 35.65 } });
  await chooseZahle();

  await pressControl('Use my position');
  await screen.findByDisplayValue('34.100000');
  await pressControl('Save');

  expect((await waitForRequest(app, CREATE_ROUTE)).body).toMatchObject({
    lat: 34.1,
    lon: 35.65,
    positionAccuracy: 'exact',
  });
});

test('a phone outside Lebanon sets no position', async () => {
  await openNewChurch({ position: { lat: 48.85, lon: 2.35 } });

  await pressControl('Use my position');

  expect(
    await screen.findByText(/places you outside Lebanon/),
  ).toBeOnTheScreen();
  expect(screen.getByLabelText('Latitude')).toHaveDisplayValue('');
});

test('a denied location is explained', async () => {
  const app = await openNewChurch();
  app.standIns.location.permission = 'blocked';

  await pressControl('Use my position');

  expect(
    await screen.findByText(
      /Allow it in your phone’s settings, or tap the map/,
    ),
  ).toBeOnTheScreen();
});

test('a duplicate warning does not block the save', async () => {
  const app = await openNewChurch({
    routes: {
      'POST /staff/duplicate-check': {
        body: [{ ...SAINT_GEORGE, distanceM: 20 }],
      },
    },
  });
  await typePosition('33.98', '35.62');
  await screen.findByText(/“Saint George” is 20 m away/);

  await pressControl('Save');

  expect((await waitForRequest(app, CREATE_ROUTE)).body).toMatchObject({
    nameEn: 'Saint Rafqa',
  });
});

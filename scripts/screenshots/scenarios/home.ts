import { POSITIONS } from '../../../dev/stand-ins/location';
import type { Scenario, ScenarioContext } from '../scenario';

const ZAHLE = { name: 'Zahle', nameAr: 'زحلة', ...POSITIONS.zahle };

function showMap({ page, t }: ScenarioContext): Promise<void> {
  return page.getByRole('radio', { name: t('home.view.map') }).click();
}

async function failLocation(
  { page, t }: ScenarioContext,
  failure: 'timeout' | 'unavailable',
): Promise<void> {
  await page.evaluate(status => {
    window.preview.standIns.location.failure = status;
  }, failure);
  await page.getByRole('button', { name: t('home.useMyLocation') }).click();
}

export const scenarios: Scenario[] = [
  { name: 'nearby' },
  { name: 'whole-list', height: 1500 },
  { name: 'real-server', options: { server: 'real' }, height: 1500 },
  { name: 'dawn', options: { now: '2027-06-13T05:50:00+03:00' } },
  { name: 'dusk', options: { now: '2027-12-12T16:35:00+02:00' } },
  {
    name: 'midnight-mass',
    options: {
      now: '2027-12-24T23:00:00+02:00',
      catalogue: {
        churches: [
          {
            id: 'saint-maron',
            nameEn: 'Saint Maron',
            nameAr: 'مار مارون',
            lat: 33.9843,
            lon: 35.6338,
            rules: [
              { weekdays: [6], startTime: '00:00', overrideLevel: 'feast' },
            ],
          },
        ],
      },
    },
  },
  { name: 'night', options: { now: '2027-06-13T22:10:00+03:00' } },
  { name: 'feast', options: { now: '2027-03-26T07:00:00+02:00' } },
  {
    name: 'area-from-abroad',
    options: {
      position: POSITIONS.paris,
      timeZone: 'Europe/Paris',
      uses24HourClock: true,
      settings: { areaOverride: ZAHLE },
    },
  },
  { name: 'default-types', options: { settings: { defaultTypes: ['mass'] } } },
  { name: 'map', run: showMap },
  { name: 'straight-line', options: { isRoutingFailing: true } },
  {
    name: 'offline',
    async run({ app, page }) {
      await page.getByTestId('church-row').first().waitFor();
      await app.setConnected(false);
    },
  },
  { name: 'location-prompt', options: { permission: 'undetermined' } },
  { name: 'location-denied', options: { permission: 'denied' } },
  { name: 'location-blocked', options: { permission: 'blocked' } },
  { name: 'location-abroad', options: { position: POSITIONS.paris } },
  {
    name: 'location-timeout',
    options: { permission: 'undetermined' },
    run: context => failLocation(context, 'timeout'),
  },
  {
    name: 'location-unavailable',
    options: { permission: 'undetermined' },
    run: context => failLocation(context, 'unavailable'),
  },
  {
    name: 'no-times',
    options: {
      catalogue: {
        churches: [
          { id: 'a', nameEn: 'Saint Maron', nameAr: 'مار مارون', lon: 35.63 },
          { id: 'b', nameEn: 'Saint Elias', nameAr: 'مار الياس', lon: 35.64 },
        ],
      },
    },
  },
  { name: 'empty-catalogue', options: { catalogue: { churches: [] } } },
  { name: 'loading', options: { switches: { delayMs: 60_000 } } },
  { name: 'first-launch-offline', options: { isConnected: false } },
  {
    name: 'error',
    options: {
      routes: {
        'GET /catalogue': {
          status: 500,
          body: { code: 'internal_error', message: 'Simulated failure' },
        },
      },
    },
  },
];

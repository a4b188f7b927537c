import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native';
import { POSITIONS } from '../../../dev/stand-ins/location';
import { renderApp } from '../../support/renderApp';
import { navigationRef } from '../../../src/navigation/navigationRef';
import { settingsStore } from '../../../src/settings/settingsStore';

const AREA_PICKER = { name: 'AreaPicker' } as const;
const ZAHLE = { name: 'Zahle', nameAr: 'زحلة', ...POSITIONS.zahle };

const getField = () => screen.getByLabelText('Town or district');
const getAreaName = () => settingsStore.getValue().areaOverride?.name;
const getRouteName = () => navigationRef.getCurrentRoute()?.name;

async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}

function submitQuery(query: string): void {
  fireEvent.changeText(getField(), query);
  fireEvent(getField(), 'submitEditing');
}

describe('Area Picker', () => {
  it('chooses an exact match with the search key', async () => {
    await renderApp({ screen: AREA_PICKER });

    submitQuery('zahlé');

    expect(await screen.findByText('Near: Zahle')).toBeOnTheScreen();
  });

  it('chooses an exact match with the button', async () => {
    await renderApp({ screen: AREA_PICKER });

    fireEvent.changeText(getField(), 'Byblos');
    await pressButton('Search');

    expect(getAreaName()).toBe('Jbeil');
  });

  it('lists names and regions when the match is not exact', async () => {
    await renderApp({ screen: AREA_PICKER });

    submitQuery('zouk');

    expect(
      await screen.findByRole('button', {
        name: 'Zouk Mikael, Keserwan · Mount Lebanon',
      }),
    ).toBeOnTheScreen();
  });

  it('chooses a tapped result', async () => {
    await renderApp({ screen: AREA_PICKER });

    fireEvent.changeText(getField(), 'zouk');
    await pressButton(/^Zouk Mosbeh/);

    expect(getAreaName()).toBe('Zouk Mosbeh');
  });

  it('says when no place matches', async () => {
    await renderApp({ screen: AREA_PICKER });

    submitQuery('Marseille');

    expect(
      await screen.findByText('No place in Lebanon matches'),
    ).toBeOnTheScreen();
  });

  it('offers a chosen town again after a relaunch', async () => {
    const app = await renderApp({ screen: AREA_PICKER });
    await pressButton('Ehden');

    await app.relaunch();
    await app.openScreen(AREA_PICKER);

    expect(
      await screen.findByRole('button', { name: /^Ehden, .*current area$/ }),
    ).toBeOnTheScreen();
  });

  it('returns to the device position', async () => {
    await renderApp({ screen: AREA_PICKER, settings: { areaOverride: ZAHLE } });

    await pressButton('Use my location');

    await waitFor(() => expect(getRouteName()).toBe('Home'));
    expect(getAreaName()).toBeUndefined();
  });

  it.each([
    ['denied', { permission: 'denied' }, /no access to your location/],
    ['blocked', { permission: 'blocked' }, /turned off for Naqous/],
    ['abroad', { position: POSITIONS.paris }, /outside Lebanon/],
    ['timed-out', { failure: 'timeout' }, /took too long/],
  ])(
    'stays open and explains a %s position',
    async (_status, locationState, message) => {
      const app = await renderApp({
        screen: AREA_PICKER,
        settings: { areaOverride: ZAHLE },
      });
      Object.assign(app.standIns.location, locationState);

      await pressButton('Use my location');

      expect(await screen.findByText(message)).toBeOnTheScreen();
      expect(getRouteName()).toBe('AreaPicker');
    },
  );
});

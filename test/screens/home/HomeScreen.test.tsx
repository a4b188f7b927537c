import {
  act,
  fireEvent,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { getFakeRoute } from '../../../dev/stand-ins/routing';
import { POSITIONS } from '../../../dev/stand-ins/location';
import { renderApp } from '../../support/renderApp';
import type { RoadRoute } from '../../../src/platform/routing';
import { updateSettings } from '../../../src/settings/settingsStore';

const NEAR = { id: 'Near', lon: 35.63, rules: [{ startTime: '10:00' }] };
const FAR = { id: 'Far', lon: 35.66, rules: [{ startTime: '11:00' }] };
const CATALOGUE = { churches: [NEAR, FAR] };
const SUNDAY_0918 = '2027-06-13T09:18:00+03:00';

async function findFirstRow() {
  return (await screen.findAllByTestId('church-row'))[0];
}

describe('the nearest churches', () => {
  test('a row has the town, grouping, next event and road figures', async () => {
    await renderApp({ catalogue: CATALOGUE, now: SUNDAY_0918 });
    await screen.findByText(/^Typical traffic/);
    expect(await findFirstRow()).toHaveTextContent(
      'NearJounieh · Diocese of JouniehMass · today 10:00 am5 min1.6 km',
    );
  });

  test('road duration outranks straight-line distance', async () => {
    await renderApp({
      catalogue: CATALOGUE,
      beforeLaunch({ standIns }) {
        standIns.routing.getRoute = (origin, destination) => ({
          ...getFakeRoute(origin, destination),
          durationS: destination.lon === NEAR.lon ? 900 : 300,
        });
      },
    });
    await screen.findByText(/^Typical traffic/);
    expect(await findFirstRow()).toHaveTextContent(/^Far/);
  });

  test('live figures are labelled with their update time', async () => {
    await renderApp({
      beforeLaunch({ standIns }) {
        standIns.routing.getRoute = (origin, destination) => ({
          ...getFakeRoute(origin, destination),
          trafficSource: 'live',
        });
      },
    });
    expect(
      await screen.findByText('Live traffic · updated 5:20 pm'),
    ).toBeOnTheScreen();
  });

  test('a routing failure shows labelled straight lines', async () => {
    await renderApp({ isRoutingFailing: true });
    await screen.findByText('Road times unavailable');
    expect(screen.getAllByText('(straight line)')).toHaveLength(10);
  });

  test('a late response for an earlier origin is discarded', async () => {
    let resolveFirst: (routes: RoadRoute[]) => void = () => {};
    await renderApp({
      catalogue: { churches: [NEAR] },
      beforeLaunch({ standIns }) {
        jest
          .spyOn(standIns.routing, 'route')
          .mockReturnValueOnce(
            new Promise(resolve => (resolveFirst = resolve)),
          );
      },
    });
    await screen.findByText('Checking the roads…');
    const areaOverride = { name: 'Zahle', nameAr: null, ...POSITIONS.zahle };
    await act(async () => updateSettings({ areaOverride }));
    await screen.findByText(/^Typical traffic/);
    await act(async () =>
      resolveFirst([
        { distanceM: 1_000, durationS: 60, trafficSource: 'live' },
      ]),
    );
    expect(await findFirstRow()).toHaveTextContent(/41 km$/);
  });

  test('pulling to refresh requests the routes again', async () => {
    const app = await renderApp();
    await screen.findByText(/^Typical traffic/);
    const { refreshControl } = screen.getByTestId('home-list').props;
    await act(refreshControl.props.onRefresh);
    await waitFor(() => expect(app.standIns.routing.calls).toHaveLength(2));
  });

  test('a row opens Church Detail', async () => {
    await renderApp({ catalogue: CATALOGUE });
    fireEvent.press(await findFirstRow());
    expect(
      await screen.findByRole('heading', { name: 'Near' }),
    ).toBeOnTheScreen();
  });

  test('an approximate position is marked on its row', async () => {
    await renderApp({
      catalogue: { churches: [{ ...NEAR, positionAccuracy: 'approximate' }] },
    });
    expect(await findFirstRow()).toHaveTextContent(/Approx\. location/);
  });
});

describe('the hero', () => {
  test('counts down to the next mass, with the time to leave', async () => {
    await renderApp({ catalogue: CATALOGUE, now: SUNDAY_0918 });
    await screen.findByText(/^Typical traffic/);
    expect(screen.getByTestId('hero')).toHaveTextContent(
      /Next mass in42 min10:00 amNearLeave by 9:50 am · 5 min drive$/,
    );
  });

  test('gives the day and time of a mass over 12 hours ahead', async () => {
    await renderApp({ catalogue: CATALOGUE });
    expect(await screen.findByText('Next mass · tomorrow')).toBeOnTheScreen();
  });

  test('says when no nearby church has published times', async () => {
    await renderApp({ catalogue: { churches: [{ id: 'Near' }] } });
    await findFirstRow();
    expect(screen.getByTestId('hero')).toHaveTextContent(
      /Times not yet published/,
    );
  });
});

describe('the default prayer types', () => {
  test('filter the soonest prayers', async () => {
    await renderApp({ settings: { defaultTypes: ['rosary'] } });
    const cards = await screen.findAllByTestId('prayer-card');
    expect(cards.every(card => within(card).queryByText('Rosary'))).toBe(true);
  });

  test('do not filter the nearest ten', async () => {
    await renderApp({ settings: { defaultTypes: ['rosary'] } });
    expect(await screen.findAllByTestId('church-row')).toHaveLength(10);
  });

  test('are changed from their chip', async () => {
    await renderApp({ settings: { defaultTypes: ['rosary'] } });
    fireEvent.press(await screen.findByText('Only: Rosary'));
    fireEvent.press(await screen.findByRole('checkbox', { name: 'Mass' }));
    expect(await screen.findByText('Only: Mass, Rosary')).toBeTruthy();
  });
});

test.each(['hero', 'prayer-card', 'church-row'])(
  'the %s warns that a regular time may differ on a feast',
  async testId => {
    await renderApp({
      catalogue: { churches: [NEAR] },
      now: '2027-03-28T08:00:00+03:00',
    });
    await findFirstRow();
    expect(screen.getAllByTestId(testId)[0]).toHaveTextContent(
      /times may differ/i,
    );
  },
);

test('the map shows a card for the selected pin', async () => {
  await renderApp({ catalogue: CATALOGUE });
  fireEvent.press(await screen.findByRole('radio', { name: 'Map' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Far · Jounieh' }));
  expect(screen.getByTestId('church-row')).toHaveTextContent(/^Far/);
});

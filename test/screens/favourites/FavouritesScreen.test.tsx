import { act, fireEvent, screen } from '@testing-library/react-native';
import { renderApp, type RenderedApp } from '../../support/renderApp';

const REMOVE_LABEL = 'Remove Saint George from favourites';

async function renderFavourites(): Promise<RenderedApp> {
  const value = [
    { churchId: 'saint-george-sarba', addedAt: '2027-06-01T09:00:00.000Z' },
  ];
  const app = await renderApp({
    storageItems: { favourites: JSON.stringify({ version: 1, value }) },
    screen: { name: 'Favourites' },
  });
  await screen.findByRole('button', { name: REMOVE_LABEL });
  return app;
}

function removeStar(): Promise<void> {
  const star = screen.getByRole('button', { name: REMOVE_LABEL });
  return act(async () => fireEvent.press(star));
}

test('shows the next event from the cache when offline', async () => {
  const app = await renderFavourites();
  await app.setConnected(false);
  await app.relaunch();
  await app.openScreen({ name: 'Favourites' });
  expect(await screen.findByText('Mass · today 6:00 pm')).toBeOnTheScreen();
});

test('an unstarred church can be starred again from its row', async () => {
  await renderFavourites();
  await removeStar();
  expect(
    screen.getByRole('button', { name: 'Add Saint George to favourites' }),
  ).toBeOnTheScreen();
});

test('an unstarred church is gone at the next visit', async () => {
  const app = await renderFavourites();
  await removeStar();
  await app.openScreen({ name: 'Home' });
  await app.openScreen({ name: 'Favourites' });
  expect(screen.getByText('No favourites yet')).toBeOnTheScreen();
});

test('an unreadable store is not shown as an empty list', async () => {
  await renderApp({
    screen: { name: 'Favourites' },
    beforeLaunch: ({ standIns }) => (standIns.storage.failsReads = true),
  });
  expect(
    await screen.findByText('Your favourites could not be read'),
  ).toBeOnTheScreen();
});

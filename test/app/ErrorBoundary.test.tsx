import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

function BrokenMapView() {
  throw new Error('MapView failed to render');
}

test('a rendering error offers a way back to Nearby', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  await renderApp({
    beforeLaunch: ({ services }) => {
      services.MapView = BrokenMapView;
    },
    screen: {
      name: 'ChurchDetail',
      params: { churchId: 'saint-george-sarba' },
    },
  });

  await userEvent.press(
    await screen.findByRole('button', { name: 'Back to Nearby' }),
  );

  expect(await screen.findByText('Soonest prayers')).toBeVisible();
  consoleError.mockRestore();
});

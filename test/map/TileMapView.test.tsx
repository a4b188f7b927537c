import { fireEvent, render, screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import '../../src/i18n/i18n';
import type { MapViewProps } from '../../src/platform/views';
import { LIGHT_PALETTE } from '../../src/theme/palette';
import { ThemeContext, type Theme } from '../../src/theme/theme';
import { TileMapView } from '../../src/map/TileMapView';

const SARBA = {
  id: 'sarba',
  lat: 33.977,
  lon: 35.62,
  accessibilityLabel: 'Saint George',
  isApproximate: false,
};
const ZAHLE = { lat: 33.8463, lon: 35.902 };
const THEME: Theme = {
  colors: LIGHT_PALETTE,
  isDark: false,
  language: 'en',
  direction: 'ltr',
  fontScale: 1,
  isLargeText: false,
  isMotionReduced: true,
};

function createMap(
  props: Partial<MapViewProps> = {},
  theme: Partial<Theme> = {},
) {
  return (
    <ThemeContext value={{ ...THEME, ...theme }}>
      <TileMapView
        tileBaseUrl="tiles"
        pins={[SARBA]}
        focus={[SARBA]}
        {...props}
      />
    </ThemeContext>
  );
}

function getTileUris(): string[] {
  return screen.UNSAFE_getAllByType(Image).map(image => image.props.source.uri);
}

function zoomOut(): void {
  fireEvent.press(screen.getByRole('button', { name: 'Zoom out' }));
}

it('shows the tile under the focus', () => {
  render(createMap());
  expect(getTileUris()).toContain('tiles/light/14/9813/6546.png');
});

it('shows the dark tiles in the dark theme', () => {
  render(createMap({}, { isDark: true }));
  expect(getTileUris()).toContain('tiles/dark/14/9813/6546.png');
});

it('reports a pressed pin', () => {
  const onPinPress = jest.fn();
  render(createMap({ onPinPress }));
  fireEvent.press(screen.getByRole('button', { name: 'Saint George' }));
  expect(onPinPress).toHaveBeenCalledWith('sarba');
});

it('announces the selected pin', () => {
  render(createMap({ onPinPress: jest.fn(), selectedPinId: 'sarba' }));
  expect(screen.getByRole('button', { name: 'Saint George' })).toBeSelected();
});

it('zooms out to the previous tile level', () => {
  render(createMap());
  zoomOut();
  expect(getTileUris()).not.toContainEqual(expect.stringContaining('/14/'));
});

it('keeps the camera when the focus has the same values', () => {
  render(createMap());
  zoomOut();
  const expectedUris = getTileUris();
  screen.rerender(
    createMap({ focus: [{ ...SARBA }], insets: { top: 0, bottom: 200 } }),
  );
  expect(getTileUris()).toEqual(expectedUris);
});

it('moves to a new focus', () => {
  render(createMap());
  screen.rerender(createMap({ focus: [ZAHLE] }));
  expect(getTileUris()).toContain('tiles/light/14/9825/6553.png');
});

it('has no zoom buttons when it is not interactive', () => {
  render(createMap({ isInteractive: false }));
  expect(screen.queryByRole('button', { name: 'Zoom in' })).toBeNull();
});

it('credits OpenStreetMap', () => {
  render(createMap({ isInteractive: false }));
  expect(screen.getByText('© OpenStreetMap contributors')).toBeOnTheScreen();
});

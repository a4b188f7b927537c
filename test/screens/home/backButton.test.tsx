import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';
import { renderApp } from '../../support/renderApp';

afterEach(() => jest.restoreAllMocks());

test('Android’s back button returns from the map to the list', async () => {
  await renderApp();
  const mapOption = await screen.findByRole('radio', { name: 'Map' });
  jest.replaceProperty(Platform, 'OS', 'android');
  const addListener = jest.spyOn(BackHandler, 'addEventListener');
  fireEvent.press(mapOption);

  const [[, pressBack]] = addListener.mock.calls;
  await act(async () => pressBack({ type: 'hardwareBackPress', timeStamp: 0 }));

  expect(screen.getByRole('radio', { name: 'List' })).toBeChecked();
});

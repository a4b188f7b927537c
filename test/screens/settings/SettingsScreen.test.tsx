import { screen, userEvent } from '@testing-library/react-native';
import { renderApp } from '../../support/renderApp';
import { settingsStore } from '../../../src/settings/settingsStore';

async function chooseOption(rowName, role, optionName) {
  await userEvent.press(await screen.findByRole('button', { name: rowName }));
  await userEvent.press(screen.getByRole(role, { name: optionName }));
}

test("the first launch uses the phone's language", async () => {
  await renderApp({ language: 'ar', screen: { name: 'Settings' } });

  expect(await screen.findByText('المظهر')).toBeVisible();
});

test('choosing Arabic switches the text and its direction at once', async () => {
  await renderApp({ screen: { name: 'Settings' } });

  await chooseOption(/Language/, 'radio', 'العربية');

  expect(screen.getByText('المظهر')).toHaveStyle({ writingDirection: 'rtl' });
});

test('the chosen language survives a relaunch', async () => {
  const app = await renderApp({ screen: { name: 'Settings' } });
  await chooseOption(/Language/, 'radio', 'العربية');

  await app.relaunch();

  expect(screen.getByRole('tab', { name: 'الإعدادات' })).toBeVisible();
});

test('choosing Dark switches the palette', async () => {
  await renderApp({ screen: { name: 'Settings' } });

  await chooseOption(/Appearance/, 'radio', 'Dark');

  expect(screen.getByText('Language')).toHaveStyle({ color: '#ECE8E1' });
});

test('a ticked prayer type becomes a default type', async () => {
  await renderApp({ screen: { name: 'Settings' } });

  await chooseOption(/Default prayer types/, 'checkbox', 'Rosary');

  expect(settingsStore.getValue().defaultTypes).toEqual(['rosary']);
});

test('a full store is reported', async () => {
  const app = await renderApp({ screen: { name: 'Settings' } });
  app.standIns.storage.failsWrites = true;

  await chooseOption(/Appearance/, 'radio', 'Dark');

  expect(await screen.findByText(/could not save your change/)).toBeVisible();
});

test('after a denial, Settings shows how to enable location', async () => {
  await renderApp({ permission: 'blocked', screen: { name: 'Settings' } });

  await userEvent.press(
    await screen.findByRole('button', { name: /How to enable location/ }),
  );

  expect(await screen.findByText(/While Using the App/)).toBeVisible();
});

test('About credits OpenStreetMap', async () => {
  await renderApp({ screen: { name: 'About' } });

  expect(
    await screen.findByText(/OpenStreetMap contributors, under/),
  ).toBeVisible();
});

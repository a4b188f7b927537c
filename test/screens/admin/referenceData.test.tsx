import { screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import {
  fillField,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../support/staffScreens';

const routes = {
  'POST /admin/{collection}': { body: {} },
  'PUT /admin/{collection}/{id}': { body: {} },
  'DELETE /admin/groupings/saida': createErrorReply(409, 'grouping_not_empty'),
  'DELETE /admin/denominations/latin': { status: 204 },
};

async function typeNames(nameEn: string, nameAr: string) {
  await fillField('Name in English', nameEn);
  await fillField('Name in Arabic', nameAr);
}

test('a grouping is created with its kind and denomination', async () => {
  const app = await renderStaffScreen({ name: 'AdminGroupings' }, { routes });
  await pressControl('Add a grouping');
  await typeNames('Antonines', 'الرهبانية الأنطونية');
  await pressControl('Order', 'radio');
  await pressControl(/^Denomination:/);
  await pressControl('Maronite', 'radio');

  await pressControl('Save');

  expect(
    (await waitForRequest(app, 'POST /admin/groupings')).body,
  ).toMatchObject({
    nameEn: 'Antonines',
    kind: 'order',
    denominationId: 'maronite',
  });
});

test('a grouping needs both names and a denomination', async () => {
  await renderStaffScreen({ name: 'AdminGroupings' }, { routes });
  await pressControl('Add a grouping');

  await pressControl('Save');

  expect(await screen.findAllByText('Required')).toHaveLength(3);
});

test('a grouping is renamed', async () => {
  const app = await renderStaffScreen({ name: 'AdminGroupings' }, { routes });
  await pressControl('Diocese of Saida');
  await fillField('Name in English', 'Sidon');

  await pressControl('Save');

  expect(
    (await waitForRequest(app, 'PUT /admin/groupings/saida')).body,
  ).toMatchObject({ nameEn: 'Sidon', version: 1 });
});

test('deleting a grouping with churches is explained', async () => {
  await renderStaffScreen({ name: 'AdminGroupings' }, { routes });
  await pressControl('Diocese of Saida');

  await pressControl('Delete grouping');
  await pressControl('Delete');

  expect(
    await screen.findByText(/This grouping still has churches/),
  ).toBeOnTheScreen();
});

test('an empty database starts with a denomination', async () => {
  await renderStaffScreen(
    { name: 'AdminGroupings' },
    { catalogue: { churches: [], groupings: [], denominations: [] } },
  );

  await pressControl('Add a denomination');

  expect(await screen.findByText('No denominations yet')).toBeOnTheScreen();
});

test('a denomination is created with its calendar', async () => {
  const app = await renderStaffScreen(
    { name: 'AdminDenominations' },
    { routes },
  );
  await pressControl('Add a denomination');
  await typeNames('Coptic Orthodox', 'الأقباط الأرثوذكس');
  await pressControl('Eastern (Julian)', 'radio');
  await pressControl('7 January', 'radio');

  await pressControl('Save');

  expect(
    (await waitForRequest(app, 'POST /admin/denominations')).body,
  ).toMatchObject({
    easterCalendar: 'julian',
    christmas: { month: 1, day: 7 },
  });
});

test('renaming a denomination keeps its calendar', async () => {
  const app = await renderStaffScreen(
    { name: 'AdminDenominations' },
    { routes },
  );
  await pressControl('Armenian Orthodox');
  await fillField('Name in English', 'Armenian Apostolic');

  await pressControl('Save');

  expect(
    (await waitForRequest(app, 'PUT /admin/denominations/armenian-orthodox'))
      .body,
  ).toMatchObject({
    nameEn: 'Armenian Apostolic',
    christmas: { month: 1, day: 6 },
  });
});

test('a denomination is deleted after confirmation', async () => {
  await renderStaffScreen({ name: 'AdminDenominations' }, { routes });
  await pressControl('Latin');

  await pressControl('Delete denomination');
  await pressControl('Delete');

  expect(await screen.findByText('Deleted')).toBeOnTheScreen();
});

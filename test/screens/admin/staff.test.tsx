import { screen } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { buildStaffUser } from '../../../dev/fake-server/staffOptions';
import {
  fillField,
  pressControl,
  renderStaffScreen,
  waitForRequest,
} from '../../support/staffScreens';

const MEMBER_REPLY = { body: buildStaffUser() };

function openStaff() {
  return renderStaffScreen(
    { name: 'AdminStaff' },
    {
      routes: {
        'POST /admin/staff': MEMBER_REPLY,
        'PUT /admin/staff/{id}': MEMBER_REPLY,
        'DELETE /admin/staff/elie': MEMBER_REPLY,
        'DELETE /admin/staff/signed-in-user': createErrorReply(
          409,
          'last_admin',
        ),
      },
    },
  );
}

async function startInvitation() {
  await pressControl('Invite an editor');
  await fillField('E-mail address', 'nour@naqous.test');
}

async function toggleGrouping(name: string) {
  await pressControl(/^Groupings:/);
  await pressControl(name, 'checkbox');
  await pressControl('Done');
}

test('the console is closed to an editor', async () => {
  await renderStaffScreen({ name: 'Admin' }, { user: { role: 'editor' } });

  expect(
    await screen.findByText('Only an admin can do this.'),
  ).toBeOnTheScreen();
});

test.each([
  'Staff',
  'Groupings',
  'Denominations',
  'Find a record',
  'Recent changes',
])('the console opens "%s"', async title => {
  await renderStaffScreen({ name: 'Admin' });

  await pressControl(title);

  expect(await screen.findByRole('heading', { name: title })).toBeOnTheScreen();
});

test('a member shows their role and groupings', async () => {
  await openStaff();

  expect(
    await screen.findByText('Editor · Diocese of Saida'),
  ).toBeOnTheScreen();
});

test('an invitation carries the address and groupings', async () => {
  const app = await openStaff();
  await startInvitation();
  await toggleGrouping('Diocese of Saida');

  await pressControl('Send invitation');

  expect((await waitForRequest(app, 'POST /admin/staff')).body).toMatchObject({
    email: 'nour@naqous.test',
    role: 'editor',
    groupingIds: ['saida'],
  });
});

test('an address corrected after a lost reply is invited under a new id', async () => {
  const app = await openStaff();
  app.fakeServer.routes['POST /admin/staff'] = { status: 504 };
  await startInvitation();
  await toggleGrouping('Diocese of Saida');
  await pressControl('Send invitation');
  await screen.findByText(/could not be reached/);

  await fillField('E-mail address', 'noura@naqous.test');
  await pressControl('Send invitation');

  const first = await waitForRequest(app, 'POST /admin/staff');
  const second = await waitForRequest(app, 'POST /admin/staff', 1);
  expect(second.body).not.toMatchObject({
    id: (first.body as { id: string }).id,
  });
});

test('saving again after a conflict keeps the role that another admin set', async () => {
  const app = await openStaff();
  const { routes } = app.fakeServer;
  await pressControl(/elie@/);
  await toggleGrouping('Diocese of Sarba');
  routes['PUT /admin/staff/{id}'] = createErrorReply(409, 'version_conflict');
  routes['GET /admin/staff'] = {
    body: [buildStaffUser({ id: 'elie', role: 'admin', version: 2 })],
  };
  await pressControl('Save');
  await screen.findByText(/Someone else changed this record/);

  await pressControl('Save');

  expect(
    (await waitForRequest(app, 'PUT /admin/staff/elie', 1)).body,
  ).toMatchObject({ role: 'admin', version: 2 });
});

test('an editor needs a grouping', async () => {
  await openStaff();
  await startInvitation();

  await pressControl('Send invitation');

  expect(
    await screen.findByText('Choose at least one grouping'),
  ).toBeOnTheScreen();
});

test('an admin needs no grouping', async () => {
  const app = await openStaff();
  await startInvitation();
  await pressControl('Admin', 'radio');

  await pressControl('Send invitation');

  expect((await waitForRequest(app, 'POST /admin/staff')).body).toMatchObject({
    role: 'admin',
  });
});

test('closing an invitation asks before discarding it', async () => {
  await openStaff();
  await startInvitation();

  await pressControl('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

test('a member can be assigned another grouping', async () => {
  const app = await openStaff();
  await pressControl(/elie@/);
  await toggleGrouping('Jesuits');

  await pressControl('Save');

  expect((await waitForRequest(app, 'PUT /admin/staff/elie')).body).toEqual({
    role: 'editor',
    groupingIds: ['saida', 'jesuits'],
    version: 1,
  });
});

test('a member is revoked after confirmation', async () => {
  await openStaff();
  await pressControl(/elie@/);

  await pressControl('Revoke access');
  await pressControl('Revoke');

  expect(await screen.findByText('Access revoked')).toBeOnTheScreen();
});

test('revoking the last admin is explained', async () => {
  await openStaff();
  await pressControl(/rita@/);

  await pressControl('Revoke access');
  await pressControl('Revoke');

  expect(
    await screen.findByText('Naqous needs at least one active admin.'),
  ).toBeOnTheScreen();
});

test('a revoked member is reinstated with their groupings', async () => {
  const app = await openStaff();
  await pressControl(/tony@/);

  await pressControl('Reinstate');

  expect((await waitForRequest(app, 'POST /admin/staff')).body).toMatchObject({
    email: 'tony@naqous.test',
    groupingIds: ['zahle'],
  });
});

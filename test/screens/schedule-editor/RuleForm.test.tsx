import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import type { Rule } from '../../../src/api/types';
import {
  buildStaffChurch,
  CHURCH_ID as churchId,
  openEditor,
  pickValue,
  press,
  RULE_ID as ruleId,
  type EditorFixture,
} from './editorFixture';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

async function openNewRule(startTime: string): Promise<EditorFixture> {
  const app = await openEditor({ name: 'RuleForm', params: { churchId } });
  await pickValue(/^Start time/, startTime);
  return app;
}

function openRule(rule: Partial<Rule> = {}): Promise<EditorFixture> {
  return openEditor(
    { name: 'RuleForm', params: { churchId, ruleId } },
    { rules: [rule] },
  );
}

async function saveAndGetBody(app: EditorFixture): Promise<unknown> {
  await press('button', 'Save');
  await screen.findByText('Saved');
  return app.listWrites().at(-1)?.body;
}

async function pickYearlyDate(date: string): Promise<void> {
  await pickValue(/A calendar date/, date);
  await press('button', 'Done');
}

describe('presets', () => {
  test('a weekly rule needs only its days and time', async () => {
    const app = await openNewRule('09:15');
    await press('checkbox', 'Sunday');
    expect(await saveAndGetBody(app)).toMatchObject({
      churchId,
      eventType: 'mass',
      weekdays: [7],
      startTime: '09:15',
      durationMin: 60,
      season: null,
      overrideLevel: 'none',
    });
  });

  test('a summer rule replaces the regular times of its type', async () => {
    const app = await openNewRule('19:00');
    await press('radio', 'Summer or winter');
    await press('checkbox', 'Sunday');
    await press('button', /^From:/);
    await pickYearlyDate('2027-07-01');
    await press('button', /^Until:/);
    await pickYearlyDate('2027-08-31');
    expect(await saveAndGetBody(app)).toMatchObject({
      season: { start: { month: 7, day: 1 }, end: { month: 8, day: 31 } },
      overrideLevel: 'season',
    });
  });

  test('a monthly rule by date allows every weekday', async () => {
    const app = await openNewRule('09:00');
    await press('radio', 'Once a month');
    await press('radio', 'By date');
    await press('button', /^Day of the month/);
    await press('radio', '22');
    expect(await saveAndGetBody(app)).toMatchObject({
      weekdays: EVERY_DAY,
      dayOfMonth: 22,
      weeksOfMonth: null,
    });
  });

  test('a Holy Week rule is one day relative to Easter', async () => {
    const app = await openNewRule('10:00');
    await press('radio', 'Holy Week');
    await press('button', /^Feast day/);
    await press('radio', 'Good Friday');
    const goodFriday = { easterOffsetDays: -2 };
    expect(await saveAndGetBody(app)).toMatchObject({
      season: { start: goodFriday, end: goodFriday },
      overrideLevel: 'feast',
    });
  });

  test('a feast cannot end before it starts', async () => {
    await openNewRule('10:00');
    await press('radio', 'A feast day');
    await press('button', /^Feast day/);
    await pickYearlyDate('2027-08-15');
    await press('button', /^Repeat daily until/);
    await pickYearlyDate('2027-08-14');
    await press('button', 'Save');
    expect(await screen.findByText(/within two weeks/)).toBeOnTheScreen();
  });

  test('an abandoned preset leaves no condition behind', async () => {
    const app = await openNewRule('10:00');
    await press('radio', 'Summer or winter');
    await press('button', 'Save');
    await press('radio', 'Every week');
    await press('checkbox', 'Sunday');
    expect(await saveAndGetBody(app)).toMatchObject({
      season: null,
      overrideLevel: 'none',
    });
  });
});

describe('guidance', () => {
  test('a rule without weekdays is not sent', async () => {
    const app = await openNewRule('10:00');
    await press('button', 'Save');
    expect(
      await screen.findByText('Choose at least one day'),
    ).toBeOnTheScreen();
    expect(app.listWrites()).toEqual([]);
  });

  test('a Sunday rule valid from Monday to Friday never occurs', async () => {
    await openRule({ validFrom: '2028-02-07', validUntil: '2028-02-11' });
    expect(screen.getByText(/never occurs/)).toBeOnTheScreen();
  });

  test('a rule outside the preview shows its next date', async () => {
    await openRule({ validFrom: '2027-09-01' });
    expect(screen.getByText('Next: Sunday 5 September')).toBeOnTheScreen();
  });

  test('00:00 names both days', async () => {
    await openNewRule('00:00');
    await press('checkbox', 'Saturday');
    expect(screen.getByText(/night of Friday to Saturday/)).toBeOnTheScreen();
  });

  test('the duration accepts Arabic-Indic digits', async () => {
    const app = await openRule();
    fireEvent.changeText(screen.getByLabelText('Duration in minutes'), '٤٥');
    expect(await saveAndGetBody(app)).toMatchObject({ durationMin: 45 });
  });

  test('going back after choosing a preset asks first', async () => {
    await openRule();
    await press('radio', 'Once a month');
    await press('button', 'Back');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('saving', () => {
  test('an unchanged rule is saved with identical fields', async () => {
    const rule: Partial<Rule> = {
      weekdays: [5, 7],
      weeksOfMonth: [-1, 2],
      season: { start: { month: 10, day: 1 }, end: { easterOffsetDays: -7 } },
      validFrom: '2027-01-01',
      overrideLevel: 'feast',
      titleAr: 'قدّاس الشبيبة',
      noteEn: 'In the crypt',
    };
    const app = await openRule(rule);
    const body = (await saveAndGetBody(app)) as object;
    expect({ ...body, id: ruleId, churchId }).toEqual(
      buildStaffChurch({ rules: [rule] }).rules[0],
    );
  });

  test('a double tap sends one request', async () => {
    const app = await openNewRule('10:00');
    await press('checkbox', 'Sunday');
    const button = screen.getByRole('button', { name: 'Save' });
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByText('Saved');
    expect(app.listWrites()).toHaveLength(1);
  });

  test('a retry after a failure sends the same id and input', async () => {
    const app = await openNewRule('10:00');
    await press('checkbox', 'Sunday');
    app.fakeServer.switches.isForbidden = true;
    await press('button', 'Save');
    await screen.findByText('No permission for this grouping');
    app.fakeServer.switches.isForbidden = false;
    expect(await saveAndGetBody(app)).toEqual(app.listWrites()[0].body);
  });

  test('after a conflict, saving again sends the newer version', async () => {
    const app = await openRule();
    const { routes } = app.fakeServer;
    const newer = { body: buildStaffChurch({ rules: [{ version: 2 }] }) };
    routes['GET /staff/churches/{id}'] = newer;
    routes['PUT /rules/{id}'] = createErrorReply(409, 'version_conflict');
    await press('button', 'Save');
    await screen.findByText(/Someone else changed/);
    routes['PUT /rules/{id}'] = newer;
    expect(await saveAndGetBody(app)).toMatchObject({ version: 2 });
  });

  test('orphaned exceptions are listed and deleted on confirmation', async () => {
    const app = await openRule();
    const orphanedDates = ['2027-06-20'];
    app.fakeServer.routes['PUT /rules/{id}'] = {
      status: 409,
      body: { code: 'orphaned_exceptions', message: '', orphanedDates },
    };
    await press('button', 'Save');
    await screen.findByText('Sunday 20 June');
    await press('button', 'Remove and save');
    await waitFor(() => expect(app.listWrites()).toHaveLength(2));
    expect(app.listWrites()[1].body).toMatchObject({
      deleteOrphanedExceptions: true,
    });
  });

  test('offline, the form asks to connect', async () => {
    const app = await openRule();
    await app.setConnected(false);
    expect(screen.getByText('Connect to save')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('a rule is deleted only after confirmation', async () => {
    const app = await openRule();
    await press('button', 'Delete this time');
    expect(app.listWrites()).toEqual([]);
    await press('button', 'Delete');
    await screen.findByText('Deleted');
    expect(app.listWrites()).toMatchObject([
      { method: 'DELETE', path: `/rules/${ruleId}` },
    ]);
  });
});

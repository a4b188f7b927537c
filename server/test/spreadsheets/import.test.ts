import { describe, expect, it } from 'vitest';
import {
  dumpTables,
  insertChurch,
  insertDenomination,
  insertGrouping,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import { CHURCH_ROW, MASS_ROW, setUpWorkspace } from './workspace.js';

const server = setUpTestServer();
const workspace = setUpWorkspace(server);

describe('a 200-row file', () => {
  const rows = Array.from({ length: 200 }, (_row, index) => ({
    ...MASS_ROW,
    Name: `Church ${index}`,
    Latitude: String(33.5 + index / 1000),
  }));
  const faultyRows = rows.with(56, { ...rows[56], Latitude: '40' });

  it('has its latitude of 40 named by row and column in the dry run', async () => {
    const { errors } = await workspace.importRows(faultyRows, { dryRun: true });

    expect(errors).toEqual([
      {
        code: 'outside_lebanon',
        row: 58,
        column: 'Latitude',
        columnLetter: 'C',
        value: '40',
        detail: null,
      },
    ]);
  });

  it('writes nothing while one row is faulty', async () => {
    const tablesBefore = await dumpTables(server.db);

    await workspace.importRows(faultyRows);

    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });

  it('gives 200 churches with one rule each when imported twice', async () => {
    await workspace.importRows(rows);
    await workspace.importRows(rows);

    expect(
      (await workspace.listChurches()).map(church => church.rules.length),
    ).toEqual(rows.map(() => 1));
  });

  it('gives 200 churches when imported twice at once', async () => {
    await Promise.all([workspace.importRows(rows), workspace.importRows(rows)]);

    expect(await workspace.listChurches()).toHaveLength(200);
  });
});

describe('a dry run', () => {
  it('writes nothing', async () => {
    const tablesBefore = await dumpTables(server.db);

    await workspace.importRows([MASS_ROW], { dryRun: true });

    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });

  it('lists what would be created and changed', async () => {
    await workspace.importRows([CHURCH_ROW]);

    const report = await workspace.importRows(
      [
        { ...MASS_ROW, Phone: '03 123456' },
        { ...CHURCH_ROW, Name: 'Saint Rita' },
      ],
      { dryRun: true },
    );

    expect(report.churches).toMatchObject([
      {
        action: 'update',
        changes: [{ column: 'Phone', before: '', after: '+9613123456' }],
        rules: [{ action: 'create', description: 'Mass · Sun · 10:00 am' }],
      },
      { action: 'create', nameEn: 'Saint Rita' },
    ]);
  });
});

describe('rows without ids', () => {
  it('belong to the church above when their church cells are empty', async () => {
    await workspace.importRows([MASS_ROW, { Days: 'Sat', Time: '6 pm' }]);

    expect(await workspace.listChurches()).toMatchObject([
      { rules: [{ weekdays: [7] }, { weekdays: [6] }] },
    ]);
  });

  it('are different churches in different towns', async () => {
    await workspace.importRows([
      CHURCH_ROW,
      { ...CHURCH_ROW, Town: 'Jezzine', Longitude: '35.58' },
    ]);

    expect(await workspace.listChurches()).toHaveLength(2);
  });

  it('match an approximate church without a town by its position', async () => {
    const row = { ...CHURCH_ROW, Town: '', 'Position accuracy': 'Approximate' };
    await workspace.importRows([row]);

    await workspace.importRows([row]);

    expect(await workspace.listChurches()).toHaveLength(1);
  });

  it('keep a stored value whose cell is empty', async () => {
    await insertChurch(server.db, {
      groupingId: workspace.groupingId,
      phone: '+9613123456',
    });

    await workspace.importRows([{ ...MASS_ROW, Phone: '' }]);

    expect(await workspace.listChurches()).toMatchObject([
      { phone: '+9613123456', rules: [{ startTime: '10:00' }] },
    ]);
  });

  it('do not move a church of the same name from far away', async () => {
    await workspace.importRows([CHURCH_ROW]);

    const { errors } = await workspace.importRows([
      { ...CHURCH_ROW, Latitude: '33.57' },
    ]);

    expect(errors).toMatchObject([{ code: 'position_mismatch' }]);
  });

  it('are refused when two churches match', async () => {
    await insertChurch(server.db, { groupingId: workspace.groupingId });
    await insertChurch(server.db, {
      groupingId: workspace.groupingId,
      lat: 33.57,
    });

    const { errors } = await workspace.importRows([
      { Name: 'Saint Elias', Town: 'Saida' },
    ]);

    expect(errors).toMatchObject([{ code: 'ambiguous_church' }]);
  });

  it('warn of a similar church at the same position', async () => {
    await workspace.importRows([CHURCH_ROW]);

    const { warnings } = await workspace.importRows([
      { ...CHURCH_ROW, Name: 'Mar Elias' },
    ]);

    expect(warnings).toMatchObject([
      { code: 'possible_duplicate', detail: 'Saint Elias' },
    ]);
  });
});

describe('a new church', () => {
  it('is a draft unless Published says yes', async () => {
    await workspace.importRows([
      CHURCH_ROW,
      { ...CHURCH_ROW, Name: 'Saint Rita', Published: 'yes' },
    ]);

    expect(await workspace.listChurches()).toMatchObject([
      { published: false },
      { published: true },
    ]);
  });

  it("takes its town's position when it has none", async () => {
    await workspace.importRows([{ Name: 'Saint Elias', Town: 'Zahlé' }]);

    expect(await workspace.listChurches()).toMatchObject([
      { lat: expect.closeTo(33.85, 1), positionAccuracy: 'approximate' },
    ]);
  });

  it('gets a grouping that the denomination tells from its namesake', async () => {
    const { id: denominationId } = await insertDenomination(server.db, {
      nameEn: 'Melkite',
    });
    const { id: groupingId } = await insertGrouping(server.db, {
      denominationId,
    });

    await workspace.importRows(
      [
        {
          ...CHURCH_ROW,
          Grouping: 'Diocese of Saida',
          Denomination: 'melkite',
        },
      ],
      { actor: null },
    );

    expect(await workspace.listChurches()).toMatchObject([{ groupingId }]);
  });

  it('is refused when its grouping has a namesake', async () => {
    await insertGrouping(server.db);

    const { errors } = await workspace.importRows(
      [{ ...CHURCH_ROW, Grouping: 'Saida' }],
      { actor: null },
    );

    expect(errors).toMatchObject([{ code: 'ambiguous_grouping' }]);
  });
});

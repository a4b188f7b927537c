import { beforeEach, describe, expect, it } from 'vitest';
import { deleteRecord, updateRecord } from '../../src/database/records.js';
import {
  churches,
  exceptions,
  rules,
} from '../../src/database/schema/index.js';
import {
  insertChurch,
  insertGrouping,
  insertRule,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';
import { type FileRow, setUpWorkspace } from './workspace.js';

const server = setUpTestServer();
const workspace = setUpWorkspace(server);

describe('an edited export', () => {
  let churchId: string;
  let ruleId: string;
  let row: FileRow;

  beforeEach(async () => {
    churchId = (
      await insertChurch(server.db, {
        groupingId: workspace.groupingId,
        phone: '+9613123456',
      })
    ).id;
    ruleId = (await insertRule(server.db, { churchId, noteEn: 'In the crypt' }))
      .id;
    [row] = await workspace.exportRows();
  });

  it('updates the church and the rule in place', async () => {
    await workspace.importRows([
      { ...row, 'Name (English)': 'Mar Elias', Time: '11:00 am' },
    ]);

    expect(await workspace.listChurches()).toMatchObject([
      {
        id: churchId,
        nameEn: 'Mar Elias',
        version: 2,
        rules: [{ id: ruleId, startTime: '11:00', version: 2 }],
      },
    ]);
  });

  it('changes nothing when imported a second time', async () => {
    await workspace.importRows([{ ...row, Time: '11:00 am' }]);

    expect(
      await workspace.importRows([{ ...row, Time: '11:00 am' }]),
    ).toMatchObject({ errors: [], unchangedChurchCount: 1 });
  });

  it('clears the value of an emptied cell', async () => {
    await workspace.importRows([{ ...row, Phone: '', 'Note (English)': '' }]);

    expect(await workspace.listChurches()).toMatchObject([
      { phone: null, rules: [{ noteEn: null }] },
    ]);
  });

  it('keeps the values of columns that were left out', async () => {
    await workspace.importRows([
      {
        'Church ID': row['Church ID'],
        'Time ID': row['Time ID'],
        Address: 'Main road',
        Time: '11:00 am',
      },
    ]);

    expect(await workspace.listChurches()).toMatchObject([
      {
        addressText: 'Main road',
        phone: '+9613123456',
        rules: [{ startTime: '11:00', noteEn: 'In the crypt' }],
      },
    ]);
  });

  it('keeps a rule whose row was removed', async () => {
    await workspace.importRows([{ ...row, Time: '11:00 am', 'Time ID': '' }]);

    expect(await workspace.listChurches()).toMatchObject([
      { rules: [{ id: ruleId }, { startTime: '11:00' }] },
    ]);
  });

  it.each([
    ['renews', { Time: '11:00 am' }, expect.any(Date)],
    ['does not renew', { Phone: '03 654321' }, null],
  ])(
    '%s the confirmation of the times for %j',
    async (_verb, edit, timesConfirmedAt) => {
      await workspace.importRows([{ ...row, ...edit }]);

      expect(await workspace.listChurches()).toMatchObject([
        { timesConfirmedAt },
      ]);
    },
  );

  it('does not overwrite a newer edit of the church', async () => {
    await updateRecord(server.db, churches, churchId, { phone: '+9613654321' });

    expect((await workspace.importRows([row])).errors).toMatchObject([
      { code: 'stale_record', column: 'Church ID' },
    ]);
  });

  it('does not overwrite a newer edit of the rule', async () => {
    await updateRecord(server.db, rules, ruleId, { startTime: '09:00' });

    expect((await workspace.importRows([row])).errors).toMatchObject([
      { code: 'stale_record', column: 'Time ID' },
    ]);
  });

  it('does not revive a deleted church', async () => {
    await deleteRecord(server.db, churches, churchId);

    expect((await workspace.importRows([row])).errors).toMatchObject([
      { code: 'unknown_id', column: 'Church ID' },
    ]);
  });

  it('refuses a copied row that kept its Time ID', async () => {
    const { errors } = await workspace.importRows([
      row,
      { ...row, Time: '11:00 am' },
    ]);

    expect(errors).toMatchObject([
      { code: 'duplicate_id', row: 3, detail: '2' },
    ]);
  });

  it('reports the exceptions that an edit would orphan', async () => {
    await server.db
      .insert(exceptions)
      .values({ ruleId, date: '2027-01-24', action: 'cancel' });

    expect(
      (await workspace.importRows([{ ...row, Days: 'Sat' }])).errors,
    ).toMatchObject([{ code: 'orphaned_exceptions', detail: '2027-01-24' }]);
  });

  it('takes the scope from the stored church', async () => {
    await updateRecord(server.db, churches, churchId, {
      groupingId: (await insertGrouping(server.db, { nameEn: 'Beirut' })).id,
    });

    expect((await workspace.importRows([row])).errors).toMatchObject([
      { code: 'grouping_forbidden' },
    ]);
  });

  it('cannot move a church out of scope', async () => {
    await insertGrouping(server.db, { nameEn: 'Beirut' });

    expect(
      (await workspace.importRows([{ ...row, Grouping: 'Beirut' }])).errors,
    ).toMatchObject([{ code: 'grouping_forbidden' }]);
  });

  it("cannot edit another church's rule", async () => {
    const otherRule = await insertRule(server.db, {
      churchId: (await insertChurch(server.db)).id,
    });

    const { errors } = await workspace.importRows([
      { ...row, 'Time ID': `${otherRule.id}/v1` },
    ]);

    expect(errors).toMatchObject([{ code: 'unknown_id', column: 'Time ID' }]);
  });
});

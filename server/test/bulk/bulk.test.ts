import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import type { StaffChurch } from '../../src/churches/churches.dto.js';
import { exceptions } from '../../src/database/schema/index.js';
import { setUpEditor } from '../support/editor.js';
import {
  dumpTables,
  insertChurch,
  insertGrouping,
  insertRule,
} from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer();
const editor = setUpEditor(server);

function postAction(action: string, body: object) {
  return editor.api.post(`/staff/bulk/${action}`).send(body);
}

async function getChurch(id: string): Promise<StaffChurch> {
  return (await (await server.signIn()).api.get(`/staff/churches/${id}`)).body;
}

describe('assigning a grouping', () => {
  it('moves every selected church', async () => {
    const churchIds = [editor.churchId, await editor.createChurch()];
    const { id: groupingId } = await insertGrouping(server.db);

    await (
      await server.signIn()
    ).api
      .post('/staff/bulk/assign-grouping')
      .send({ churchIds, groupingId });

    expect(await Promise.all(churchIds.map(getChurch))).toMatchObject([
      { groupingId, version: 2 },
      { groupingId, version: 2 },
    ]);
  });

  it('needs permission on the target', async () => {
    const { id: groupingId } = await insertGrouping(server.db);

    await postAction('assign-grouping', {
      churchIds: [editor.churchId],
      groupingId,
    }).expect(403);
  });
});

describe('publishing', () => {
  it('shows a draft to visitors', async () => {
    const draftId = await editor.createChurch({ published: false });

    await postAction('set-published', {
      churchIds: [draftId],
      published: true,
    });

    expect(
      (await server.visitor.get('/catalogue')).body.churches,
    ).toContainEqual(expect.objectContaining({ id: draftId }));
  });

  it('counts only the churches that changed', async () => {
    const churchIds = [
      editor.churchId,
      await editor.createChurch({ published: false }),
    ];

    await postAction('set-published', { churchIds, published: false }).expect(
      200,
      { changedChurchCount: 1 },
    );
  });

  it('writes nothing when one church is out of scope', async () => {
    const churchIds = [editor.churchId, (await insertChurch(server.db)).id];
    const tablesBefore = await dumpTables(server.db);

    await postAction('set-published', { churchIds, published: false }).expect(
      403,
    );

    expect(await dumpTables(server.db)).toEqual(tablesBefore);
  });

  it('refuses a selection with a deleted church', async () => {
    await postAction('set-published', {
      churchIds: [editor.churchId, randomUUID()],
      published: false,
    }).expect(404);
  });
});

describe('copying a timetable', () => {
  const season = { start: { month: 7, day: 1 }, end: { easterOffsetDays: 0 } };
  let targetId: string;
  let targetRuleId: string;

  beforeEach(async () => {
    targetId = await editor.createChurch();
    await insertRule(server.db, {
      churchId: editor.churchId,
      startTime: '18:00',
      season,
    });
    targetRuleId = (
      await insertRule(server.db, { churchId: targetId, startTime: '09:00' })
    ).id;
  });

  async function previewCopy(mode: string) {
    const copy = {
      sourceChurchId: editor.churchId,
      churchIds: [targetId],
      mode,
    };
    const { body: preview } = await postAction('preview-timetable-copy', copy);
    return {
      preview,
      applyCopy: () =>
        postAction('copy-timetable', { ...copy, digest: preview.digest }),
    };
  }

  function cancelDate(ruleId: string) {
    return server.db
      .insert(exceptions)
      .values({ ruleId, date: '2027-01-24', action: 'cancel' });
  }

  it('adds to the existing rules', async () => {
    await (await previewCopy('add')).applyCopy();

    expect((await getChurch(targetId)).rules).toMatchObject([
      { id: targetRuleId },
      { startTime: '18:00', season },
    ]);
  });

  it('replaces the existing rules', async () => {
    await (await previewCopy('replace')).applyCopy();

    expect((await getChurch(targetId)).rules).toMatchObject([
      { startTime: '18:00' },
    ]);
  });

  it('renews the confirmation of the times', async () => {
    await (await previewCopy('add')).applyCopy();

    expect((await getChurch(targetId)).timesConfirmedAt).not.toBeNull();
  });

  it('previews what replacing deletes', async () => {
    await cancelDate(targetRuleId);

    const { preview } = await previewCopy('replace');

    expect(preview).toMatchObject({
      addedRuleCount: 1,
      deletedExceptionCount: 1,
      deletions: [{ churchId: targetId, rules: [{ id: targetRuleId }] }],
    });
  });

  it('keeps the exceptions of a rule that the source has too', async () => {
    await insertRule(server.db, {
      churchId: editor.churchId,
      startTime: '09:00',
    });
    await cancelDate(targetRuleId);

    await (await previewCopy('replace')).applyCopy();

    expect((await getChurch(targetId)).exceptions).toHaveLength(1);
  });

  it('leaves out rules that have ended', async () => {
    await insertRule(server.db, {
      churchId: editor.churchId,
      validUntil: '2020-01-01',
    });

    expect((await previewCopy('add')).preview.addedRuleCount).toBe(1);
  });

  it('deletes nothing that the preview did not show', async () => {
    const { applyCopy } = await previewCopy('replace');
    await insertRule(server.db, { churchId: targetId, startTime: '11:00' });

    await applyCopy().expect(409);

    expect((await getChurch(targetId)).rules).toHaveLength(2);
  });

  it.each(['add', 'replace'])(
    'changes nothing when %s is retried',
    async mode => {
      const { applyCopy } = await previewCopy(mode);
      await applyCopy();

      await applyCopy().expect(200, { changedChurchCount: 0 });
    },
  );

  it('refuses a source without rules', async () => {
    const { body } = await postAction('preview-timetable-copy', {
      sourceChurchId: await editor.createChurch(),
      churchIds: [targetId],
      mode: 'replace',
    });

    expect(body.code).toBe('timetable_empty');
  });

  it('refuses a target out of scope', async () => {
    targetId = (await insertChurch(server.db)).id;

    expect((await previewCopy('add')).preview.code).toBe('grouping_forbidden');
  });
});

import { describe, expect, it } from 'vitest';
import { buildReportBody } from '../support/bodies.js';
import { setUpEditor } from '../support/editor.js';
import { dumpTables, insertChurch } from '../support/fixtures.js';
import { setUpTestServer } from '../support/test-server.js';

const server = setUpTestServer({
  environment: {
    TRUSTED_PROXIES: '127.0.0.1',
    REPORT_RATE_LIMIT_PER_HOUR: '3',
  },
});
const editor = setUpEditor(server);
let clientCount = 0;

/** Each call comes from a new IP address unless `ip` is given. */
function postReport(body: object, ip = `192.0.2.${++clientCount}`) {
  return server.visitor.post('/reports').set('x-forwarded-for', ip).send(body);
}

describe('a report', () => {
  it("reaches the inbox of its church's editors only", async () => {
    const report = buildReportBody(editor.churchId);
    await postReport(report).expect(204);
    await postReport(
      buildReportBody((await insertChurch(server.db)).id),
    ).expect(204);

    const response = await editor.api.get('/staff/reports');

    expect(response.body).toMatchObject([
      { ...report, resolvedAt: null, church: { nameEn: 'Saint Elias' } },
    ]);
  });

  it('moves to the resolved list', async () => {
    const report = buildReportBody(editor.churchId);
    await postReport(report);

    await editor.api.post(`/staff/reports/${report.id}/resolve`).expect(200);

    expect((await editor.api.get('/staff/reports')).body).toEqual([]);
    expect(
      (await editor.api.get('/staff/reports?status=resolved')).body,
    ).toMatchObject([{ id: report.id }]);
  });

  it('is stored once when retried', async () => {
    const report = buildReportBody(editor.churchId);
    await postReport(report).expect(204);
    await postReport(report).expect(204);

    expect((await editor.api.get('/staff/reports')).body).toHaveLength(1);
  });

  it('leaves no position or IP address in the database or the log', async () => {
    await postReport(
      buildReportBody(editor.churchId, { lat: 33.987654, lon: 35.654321 }),
      '203.0.113.77',
    ).expect(204);

    expect(
      JSON.stringify([await dumpTables(server.db), server.logLines]),
    ).not.toMatch(/33\.987654|35\.654321|203\.0\.113\.77/);
  });

  it.each([
    ['x'.repeat(501), 'too_long'],
    ['  ', 'required'],
  ])(
    'is refused for its message length (%#)',
    async (message, expectedCode) => {
      const response = await postReport(
        buildReportBody(editor.churchId, { message }),
      );

      expect(response.body.fields).toEqual({ message: expectedCode });
    },
  );

  it('is refused for a draft church', async () => {
    await postReport(
      buildReportBody(await editor.createChurch({ published: false })),
    ).expect(404);
  });
});

describe('rate limits', () => {
  it('accepts 10 reports a day about one church, also in parallel', async () => {
    const responses = await Promise.all(
      Array.from({ length: 14 }, () =>
        postReport(buildReportBody(editor.churchId)),
      ),
    );

    expect(responses.filter(({ status }) => status === 204)).toHaveLength(10);
  });

  it('refuses an IP address over its hourly limit', async () => {
    for (let reportIndex = 0; reportIndex < 3; reportIndex++) {
      await postReport(buildReportBody(editor.churchId), '203.0.113.1').expect(
        204,
      );
    }

    const response = await postReport(
      buildReportBody(editor.churchId),
      '203.0.113.1',
    );

    expect(response.body.code).toBe('rate_limited');
  });
});

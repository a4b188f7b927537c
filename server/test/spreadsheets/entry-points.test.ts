import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { MAX_SPREADSHEET_BYTES } from '@naqous/domain';
import { afterAll, describe, expect, it } from 'vitest';
import { runCli } from '../support/processes.js';
import { setUpTestServer } from '../support/test-server.js';
import { MASS_ROW, setUpWorkspace, toCsv } from './workspace.js';

const server = setUpTestServer();
const workspace = setUpWorkspace(server);

describe('the API', () => {
  const importBase64 = async (base64: string) =>
    (await server.signIn()).api
      .post('/staff/spreadsheets/import')
      .send({ base64, dryRun: false });

  it('shows an imported church to visitors', async () => {
    await importBase64(btoa(toCsv([{ ...MASS_ROW, Published: 'Yes' }])));

    const { body } = await server.visitor.get('/catalogue');

    expect(body.churches).toMatchObject([
      { nameEn: 'Saint Elias', rules: [{ startTime: '10:00' }] },
    ]);
  });

  it('imports its own export', async () => {
    await workspace.importRows([MASS_ROW]);
    const { body: file } = await (
      await server.signIn()
    ).api
      .get('/staff/spreadsheets/export')
      .query({ language: 'ar' });

    const { body } = await importBase64(file.base64);

    expect(body).toMatchObject({ isApplied: true, unchangedChurchCount: 1 });
  });

  it('refuses a body over the size limit from its headers', async () => {
    const { token } = await server.signIn();

    const response = await server.app.inject({
      method: 'POST',
      url: '/staff/spreadsheets/import',
      headers: {
        authorization: `Bearer ${token}`,
        'content-type': 'application/json',
        'content-length': 2 * MAX_SPREADSHEET_BYTES,
      },
      payload: '{}',
    });

    expect(response.json().code).toBe('payload_too_large');
  });
});

describe('the CLI', async () => {
  const directory = await mkdtemp(join(tmpdir(), 'naqous-spreadsheets-'));
  const csvPath = join(directory, 'churches.csv');
  const runCommand = (...args: string[]) =>
    runCli(args, { DATABASE_URL: server.databaseUrl });
  afterAll(() => rm(directory, { recursive: true }));

  it('lists the changes of a dry run and writes nothing', async () => {
    await writeFile(csvPath, toCsv([MASS_ROW]));

    const { stdout } = await runCommand(
      'import-churches',
      csvPath,
      '--dry-run',
    );

    expect(stdout).toContain('Row 2: create Saint Elias');
    expect(await workspace.listChurches()).toEqual([]);
  });

  it('fails with the row, column and value of an error', async () => {
    await writeFile(csvPath, toCsv([{ ...MASS_ROW, Latitude: '40' }]));

    expect(await runCommand('import-churches', csvPath)).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining(
        'Row 2, column C, Latitude, value "40": Location must be in Lebanon',
      ),
    });
  });

  it('imports its own export', async () => {
    const workbookPath = join(directory, 'churches.xlsx');
    await workspace.importRows([MASS_ROW]);
    await runCommand('export-churches', workbookPath);

    const { stdout } = await runCommand('import-churches', workbookPath);

    expect(stdout).toContain('0 changed, 1 unchanged');
  });
});

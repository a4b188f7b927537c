import {
  buildImportIssue,
  buildImportReport,
} from '../../../dev/fake-server/bulkFixtures';
import {
  createErrorReply,
  type FakeReply,
} from '../../../dev/fake-server/routeTable';
import type { Scenario, ScenarioContext } from '../scenario';
import { createAdminOptions, pressButton } from '../staffSteps';

const screen = { name: 'Spreadsheet' } as const;
const FILE_TEXT = [
  'Name,Name (Arabic),Town,Town (Arabic),Grouping,Days,Time,Week of month',
  'Saint Rita,القديسة ريتا,Jounieh,جونيه,Jounieh,Sun,10:30,',
  ',,,,,Fri,6:30 pm,first',
].join('\n');

async function pickFile(context: ScenarioContext): Promise<void> {
  const chooser = context.page.waitForEvent('filechooser');
  await pressButton(context, context.t('bulk.spreadsheet.pick'));
  await (
    await chooser
  ).setFiles({
    name: 'parishes.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(FILE_TEXT),
  });
}

function createReplyScenario(name: string, reply: FakeReply): Scenario {
  return {
    name,
    options: createAdminOptions(screen, {
      'POST /staff/spreadsheets/import': reply,
    }),
    run: pickFile,
  };
}

const ERRORS = [
  buildImportIssue(),
  buildImportIssue({
    code: 'ambiguous_time',
    row: 61,
    column: 'الوقت',
    columnLetter: 'I',
    value: '6:30',
  }),
  buildImportIssue({
    code: 'ambiguous_date',
    row: 74,
    column: 'Valid from',
    columnLetter: 'Z',
    value: '01/02/2027',
  }),
];

export const scenarios: Scenario[] = [
  { name: 'start', options: createAdminOptions(screen) },
  {
    name: 'offline',
    options: createAdminOptions(screen),
    run: ({ app }) => app.setConnected(false),
  },
  {
    name: 'checking',
    options: createAdminOptions(screen),
    async run(context) {
      await context.page
        .getByText(context.t('bulk.spreadsheet.howItWorks'))
        .waitFor();
      await context.page.evaluate(() => {
        window.preview.fakeServer.switches.delayMs = 60_000;
      });
      await pickFile(context);
    },
  },
  {
    name: 'dry-run-on-server',
    signedInAs: 'editor@naqous.test',
    options: { screen },
    async run(context) {
      await pickFile(context);
      await context.page
        .getByText(context.t('bulk.report.ready.title'))
        .waitFor();
    },
  },
  createReplyScenario('dry-run', { body: buildImportReport() }),
  createReplyScenario('errors', {
    body: buildImportReport({ errors: ERRORS }),
  }),
  createReplyScenario('nothing-to-import', {
    body: buildImportReport({ churches: [] }),
  }),
  createReplyScenario('imported', {
    body: buildImportReport({ isApplied: true }),
  }),
  createReplyScenario('check-failed', createErrorReply(500, 'internal_error')),
];

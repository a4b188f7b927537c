import { buildChurch } from '../../../dev/fake-server/builders';
import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { createStaffOptions } from '../../../dev/fake-server/staffOptions';
import type { LaunchOptions } from '../../../dev/simulator/launchOptions';
import type { Scenario } from '../scenario';

const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];
const churchId = 'church';
const goodFriday = { easterOffsetDays: -2 };

const church = buildChurch({
  id: churchId,
  nameEn: 'Saint George',
  nameAr: 'مار جرجس',
  town: 'Sarba',
  townAr: 'صربا',
  groupingId: 'sarba',
  phone: '+9619000001',
  whatsapp: '+9613000001',
  rules: [
    { weekdays: [1, 2, 3, 4, 5, 6], startTime: '07:00', durationMin: 45 },
    { weekdays: [7], startTime: '10:30' },
    { weekdays: [6, 7], startTime: '18:00', serviceLanguage: 'french' },
    {
      weekdays: [7],
      startTime: '19:00',
      overrideLevel: 'season',
      season: { start: { month: 7, day: 1 }, end: { month: 8, day: 31 } },
    },
    {
      eventType: 'adoration',
      weekdays: [5],
      weeksOfMonth: [1],
      startTime: '17:00',
    },
    {
      eventType: 'other',
      titleEn: 'Burial of Christ',
      titleAr: 'رتبة دفن المصلوب',
      weekdays: EVERY_DAY,
      overrideLevel: 'feast',
      season: { start: goodFriday, end: goodFriday },
    },
  ],
  events: [
    {
      id: 'event',
      churchId,
      eventType: 'mass',
      titleEn: 'First communion',
      titleAr: 'القربانة الأولى',
      serviceLanguage: 'arabic',
      date: '2027-06-26',
      startTime: '11:00',
      startAt: '2027-06-26T08:00:00.000Z',
      durationMin: 90,
      note: null,
      overrideLevel: 'none',
      version: 1,
    },
  ],
  exceptions: [
    {
      id: 'cancelled',
      ruleId: 'church-rule-3',
      date: '2027-06-13',
      action: 'cancel',
      newStartTime: null,
      note: 'Joining the cathedral feast',
      version: 1,
    },
    {
      id: 'moved',
      ruleId: 'church-rule-1',
      date: '2027-06-14',
      action: 'move',
      newStartTime: '07:30',
      note: null,
      version: 1,
    },
  ],
  closures: [
    {
      id: 'closure',
      churchId,
      startDate: '2027-09-06',
      endDate: '2027-09-10',
      noteEn: 'Roof repairs',
      noteAr: 'ترميم السقف',
      version: 1,
    },
  ],
});

const detail: LaunchOptions = {
  catalogue: { churches: [church] },
  screen: { name: 'ChurchDetail', params: { churchId } },
};

function createEditorOptions(
  screen: LaunchOptions['screen'],
  editedChurch = church,
): LaunchOptions {
  const staffFields = { published: true, hidden: false, version: 1 };
  const orphanedDates = ['2027-06-13'];
  const routes = {
    'GET /staff/churches/{id}': { body: { ...editedChurch, ...staffFields } },
    'POST /exceptions': createErrorReply(403, 'grouping_forbidden'),
    'PUT /rules/{id}': {
      status: 409,
      body: { code: 'orphaned_exceptions', message: '', orphanedDates },
    },
  };
  return { ...detail, ...createStaffOptions({ routes }), screen };
}

const editorScreen = { name: 'ScheduleEditor', params: { churchId } } as const;
const editor = createEditorOptions(editorScreen);

function createRuleOptions(ruleId?: string): LaunchOptions {
  return createEditorOptions({
    name: 'RuleForm',
    params: { churchId, ruleId },
  });
}

type Step = NonNullable<Scenario['run']>;

const openBell: Step = async ({ page, t }) => {
  const name = t('reminders.bellOff', { service: '' }).trim();
  await page.getByRole('button', { name }).nth(1).click();
};

const openPreview: Step = async ({ page, t }) => {
  await page
    .getByRole('radio', { name: t('scheduleEditor.tabs.preview') })
    .click();
};

const pressSave: Step = async ({ page, t }) => {
  await page
    .getByRole('button', { name: t('common.save'), exact: true })
    .click();
};

export const scenarios: Scenario[] = [
  { name: 'week', options: detail, height: 2100 },
  {
    name: 'feast',
    options: { ...detail, now: '2027-12-24T08:00:00Z' },
    height: 1300,
  },
  {
    name: 'closed',
    options: { ...detail, now: '2027-09-08T03:00:00Z' },
    height: 1100,
  },
  { name: 'reminder-sheet', options: detail, run: openBell },
  {
    name: 'reminder-weekdays',
    options: detail,
    async run({ page, t }) {
      const name = t('reminders.bellOff', { service: '' }).trim();
      await page.getByRole('button', { name }).first().click();
    },
  },
  {
    name: 'reminders',
    options: detail,
    async run(context) {
      const { page, app, t } = context;
      for (const repeat of ['always', 'once'] as const) {
        await openBell(context);
        await page
          .getByRole('radio', { name: t(`reminders.${repeat}`) })
          .click();
      }
      await app.openScreen({ name: 'Reminders' });
    },
  },
  { name: 'reminders-empty', options: { screen: { name: 'Reminders' } } },
  { name: 'editor', options: editor, height: 1600 },
  {
    name: 'editor-empty',
    options: createEditorOptions(
      editorScreen,
      buildChurch({ id: churchId, nameEn: 'Saint George' }),
    ),
  },
  { name: 'preview', options: editor, run: openPreview },
  {
    name: 'change-refused',
    options: editor,
    async run(context) {
      const { page, t } = context;
      await openPreview(context);
      await page.getByRole('button', { name: /10:30/ }).click();
      await page
        .getByRole('button', { name: t('scheduleEditor.change.cancel') })
        .click();
    },
  },
  {
    name: 'change-discard',
    options: editor,
    async run(context) {
      const { page, t } = context;
      await openPreview(context);
      await page.getByRole('button', { name: /10:30/ }).click();
      await page.getByRole('textbox').fill('Snow');
      await page.getByRole('button', { name: t('common.close') }).click();
    },
  },
  { name: 'rule-new-errors', options: createRuleOptions(), run: pressSave },
  {
    name: 'rule-season',
    options: createRuleOptions('church-rule-4'),
    height: 1900,
  },
  {
    name: 'rule-monthly',
    options: createRuleOptions('church-rule-5'),
    height: 1100,
  },
  {
    name: 'rule-holy-week',
    options: createRuleOptions('church-rule-6'),
    height: 1100,
  },
  {
    name: 'rule-yearly-day',
    options: createRuleOptions('church-rule-4'),
    async run({ page, t }) {
      const name = `${t('scheduleEditor.fields.seasonStart')}: 1`;
      await page.getByRole('button', { name }).click();
      await page
        .getByRole('radio', { name: t('schedule.feasts.ashMonday') })
        .click();
    },
  },
  {
    name: 'rule-orphans',
    options: createRuleOptions('church-rule-3'),
    run: pressSave,
  },
  {
    name: 'event',
    options: createEditorOptions({
      name: 'EventForm',
      params: { churchId, eventId: 'event' },
    }),
    height: 1200,
  },
  {
    name: 'closure',
    options: createEditorOptions({
      name: 'ClosureForm',
      params: { churchId, closureId: 'closure' },
    }),
  },
];

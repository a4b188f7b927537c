import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { SAINT_GEORGE } from '../../../dev/fake-server/staffFixtures';
import type { Scenario, ScenarioContext } from '../scenario';
import { createAdminOptions, pressButton } from '../staffSteps';

const WHOLE_FORM_HEIGHT = 2100;
const editScreen = {
  name: 'ChurchForm',
  params: { churchId: SAINT_GEORGE.id },
} as const;
const newOptions = createAdminOptions({ name: 'ChurchForm', params: {} });
const editOptions = createAdminOptions(editScreen);

function saveChurch(context: ScenarioContext): Promise<void> {
  return pressButton(context, context.t('common.save'));
}

export const scenarios: Scenario[] = [
  { name: 'new', options: newOptions },
  { name: 'incomplete', options: newOptions, run: saveChurch },
  { name: 'edit', options: editOptions, height: WHOLE_FORM_HEIGHT },
  {
    name: 'warnings',
    height: WHOLE_FORM_HEIGHT,
    options: createAdminOptions(editScreen, {
      'GET /staff/churches/{id}': {
        body: {
          ...SAINT_GEORGE,
          hidden: true,
          published: false,
          positionAccuracy: 'approximate',
        },
      },
      'POST /staff/duplicate-check': {
        body: [{ ...SAINT_GEORGE, id: 'other', distanceM: 20 }],
      },
    }),
  },
  {
    name: 'invalid',
    options: editOptions,
    async run(context) {
      await context.page.getByLabel(context.t('staff.position.lat')).fill('40');
      await saveChurch(context);
    },
  },
  {
    name: 'moved-pin',
    options: editOptions,
    async run({ page, t }) {
      await page
        .getByTestId('map-surface')
        .click({ position: { x: 90, y: 60 } });
      await page.getByText(t('staff.position.undo')).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'groupings',
    options: newOptions,
    run: context => pressButton(context, `${context.t('staff.grouping')}:`),
  },
  {
    name: 'address-search',
    options: newOptions,
    async run({ page, t }) {
      await pressButton({ page }, t('staff.position.search'));
      await page
        .getByLabel(t('staff.position.searchPlaceholder'))
        .fill('Zahle');
    },
  },
  {
    name: 'conflict',
    options: createAdminOptions(editScreen, {
      'PUT /churches/{id}': createErrorReply(409, 'version_conflict'),
    }),
    run: saveChurch,
  },
  {
    name: 'signed-out-discard',
    options: createAdminOptions(editScreen, {
      'PUT /churches/{id}': createErrorReply(401, 'unauthenticated'),
    }),
    async run(context) {
      const { page, t } = context;
      await page.getByLabel(t('staff.nameEn')).fill('Saint Rafqa');
      await saveChurch(context);
      await page.getByText(t('auth.sessionEnded.title')).last().waitFor();
      await pressButton(context, t('common.back'));
    },
  },
  {
    name: 'forbidden',
    options: { ...editOptions, switches: { isForbidden: true } },
    run: saveChurch,
  },
  {
    name: 'offline',
    options: editOptions,
    async run({ app, page, t }) {
      await page.getByLabel(t('staff.nameEn')).waitFor();
      await app.setConnected(false);
    },
  },
  {
    name: 'delete',
    options: editOptions,
    run: context => pressButton(context, context.t('staff.form.delete')),
  },
];

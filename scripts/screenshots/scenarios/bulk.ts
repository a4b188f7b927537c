import { buildCopyPreview } from '../../../dev/fake-server/bulkFixtures';
import type { Scenario, ScenarioContext } from '../scenario';
import { createAdminOptions, pressButton } from '../staffSteps';

const screen = { name: 'BulkActions' } as const;
const options = createAdminOptions(screen, {
  'POST /staff/bulk/preview-timetable-copy': { body: buildCopyPreview() },
});

async function selectChurches({ page }: ScenarioContext): Promise<void> {
  await page.getByRole('checkbox').nth(1).click();
  await page.getByRole('checkbox').nth(2).click();
}

async function openActions(context: ScenarioContext): Promise<void> {
  await selectChurches(context);
  await pressButton(context, context.t('bulk.actions.choose'));
}

async function openAction(
  context: ScenarioContext,
  action: 'assign' | 'copy' | 'unpublish',
): Promise<void> {
  await openActions(context);
  await pressButton(context, context.t(`bulk.actions.${action}.title`));
}

export const scenarios: Scenario[] = [
  { name: 'selection', options, run: selectChurches },
  {
    name: 'empty',
    options: createAdminOptions(screen, {
      'GET /staff/churches': { body: [] },
    }),
  },
  { name: 'actions', options, run: openActions },
  { name: 'assign', options, run: context => openAction(context, 'assign') },
  {
    name: 'unpublish',
    options,
    run: context => openAction(context, 'unpublish'),
  },
  {
    name: 'copy-preview',
    options,
    async run(context) {
      const { page, t } = context;
      await openAction(context, 'copy');
      await page
        .getByRole('radio', { name: t('bulk.actions.copy.modes.replace') })
        .click();
      await pressButton(context, t('bulk.actions.copy.source'));
      await page.getByRole('radio', { name: /Saint George|مار جرجس/ }).click();
    },
  },
];

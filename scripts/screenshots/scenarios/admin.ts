import { createErrorReply } from '../../../dev/fake-server/routeTable';
import { createStaffOptions } from '../../../dev/fake-server/staffOptions';
import type { Scenario, ScenarioContext } from '../scenario';
import { createAdminOptions, pressButton } from '../staffSteps';

const staffOptions = createAdminOptions({ name: 'AdminStaff' });
const denominationsOptions = createAdminOptions({ name: 'AdminDenominations' });
const recordsOptions = createAdminOptions({ name: 'AdminRecords' });
const groupingsOptions = createAdminOptions(
  { name: 'AdminGroupings' },
  {
    'DELETE /admin/groupings/{id}': createErrorReply(409, 'grouping_not_empty'),
  },
);
const EMPTY_CATALOGUE = { churches: [], groupings: [], denominations: [] };

function searchRecords({ page, t }: ScenarioContext): Promise<void> {
  return page.getByLabel(t('admin.records.placeholder')).fill('Saint');
}

export const scenarios: Scenario[] = [
  { name: 'console', options: createAdminOptions({ name: 'Admin' }) },
  {
    name: 'not-admin',
    options: {
      ...createStaffOptions({ role: 'editor' }),
      screen: { name: 'Admin' },
    },
  },
  { name: 'staff', options: staffOptions },
  {
    name: 'invite',
    options: staffOptions,
    run: context => pressButton(context, context.t('admin.staff.invite')),
  },
  {
    name: 'member',
    options: staffOptions,
    run: context => pressButton(context, 'elie@'),
  },
  {
    name: 'reinstate',
    options: staffOptions,
    run: context => pressButton(context, 'tony@'),
  },
  { name: 'groupings', options: groupingsOptions },
  {
    name: 'groupings-empty',
    options: { ...groupingsOptions, catalogue: EMPTY_CATALOGUE },
  },
  {
    name: 'grouping',
    options: groupingsOptions,
    run: context => pressButton(context, /Saida|صيدا/),
  },
  {
    name: 'grouping-not-empty',
    options: groupingsOptions,
    async run(context) {
      await pressButton(context, /Saida|صيدا/);
      await pressButton(context, context.t('admin.remove.labels.grouping'));
      await pressButton(context, context.t('common.delete'));
    },
  },
  { name: 'denominations', options: denominationsOptions },
  {
    name: 'denomination',
    options: denominationsOptions,
    run: context => pressButton(context, /Maronite|الموارنة/),
  },
  { name: 'records-prompt', options: recordsOptions },
  {
    name: 'records',
    signedInAs: 'admin@naqous.test',
    options: { screen: { name: 'AdminRecords' } },
    run: searchRecords,
  },
  {
    name: 'record',
    options: recordsOptions,
    async run(context) {
      await searchRecords(context);
      await pressButton(context, /Saint George|مار جرجس/);
    },
  },
  { name: 'changes', options: createAdminOptions({ name: 'AdminChanges' }) },
  {
    name: 'changes-empty',
    options: createAdminOptions(
      { name: 'AdminChanges' },
      { 'GET /admin/changes': { body: [] } },
    ),
  },
];

import type { Actor } from '../../access/actor.js';
import { describeChurchChange } from '../../churches/church-access.js';
import { insertRows } from '../../database/queries.js';
import { churches, rules } from '../../database/schema/index.js';
import { updateRows } from '../../database/update-rows.js';
import type { WriteTransaction } from '../../database/write-transaction.js';
import type { PlannedChurch } from './plan-import.js';

export async function applyImport(
  transaction: WriteTransaction,
  actor: Actor | null,
  plans: PlannedChurch[],
): Promise<void> {
  const { db } = transaction;
  const listChurchRows = (action: PlannedChurch['action']) =>
    plans
      .filter(plan => plan.action === action)
      .map(({ id, fields }) => ({ ...fields, id }));
  const listRuleRows = (action: PlannedChurch['action']) =>
    plans.flatMap(plan =>
      plan.rules
        .filter(rule => rule.action === action)
        .map(({ id, fields }) => ({ ...fields, id, churchId: plan.id })),
    );

  await insertRows(
    db,
    churches,
    listChurchRows('create').map(row => ({
      ...row,
      createdBy: actor?.id ?? null,
    })),
  );
  await updateRows(db, churches, listChurchRows('update'));
  await insertRows(db, rules, listRuleRows('create'));
  await updateRows(db, rules, listRuleRows('update'));

  for (const { id, action, fields, rules: rulePlans } of plans) {
    if (rulePlans.length > 0) {
      transaction.markSchedulesChanged([id]);
    }
    if (action !== 'none' || rulePlans.length > 0) {
      transaction.markChurchesChanged([id]);
      transaction.logChange(describeChurchChange({ ...fields, id }, 'import'));
    }
  }
}

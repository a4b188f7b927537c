import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import {
  assertTargetGrouping,
  describeChurchChange,
  getChurchInScope,
} from '../churches/church-access.js';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import {
  type Database,
  DatabaseService,
} from '../database/database.service.js';
import { insertRows } from '../database/queries.js';
import { hasSameFields, INITIAL_VERSION } from '../database/records.js';
import { type ChurchRow, rules } from '../database/schema/index.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import { ApiError } from '../errors/api-error.js';
import { getBeirutToday } from '../time/beirut-time.js';
import { attachTimetables } from '../timetables/timetables.repository.js';
import type {
  BulkResult,
  ConfirmedCopy,
  CopyPreview,
  GroupingAssignment,
  Publication,
  TimetableCopy,
} from './bulk.dto.js';
import {
  deleteRules,
  getChurchesInScope,
  updateChurches,
} from './bulk.repository.js';
import {
  type ChurchCopyPlan,
  createCopyPreview,
  getPlanDigest,
  planCopy,
} from './copy-plan.js';

/** Each action is all or nothing, and repeating it changes nothing. */
@Injectable()
export class BulkService {
  constructor(
    private readonly database: DatabaseService,
    private readonly writer: CatalogueWriter,
  ) {}

  assignGrouping(
    actor: Actor,
    { churchIds, groupingId }: GroupingAssignment,
  ): Promise<BulkResult> {
    return this.writer.write(actor, async transaction => {
      await assertTargetGrouping(transaction.db, actor, groupingId);
      return setChurchFields(transaction, actor, churchIds, { groupingId });
    });
  }

  setPublished(
    actor: Actor,
    { churchIds, published }: Publication,
  ): Promise<BulkResult> {
    return this.writer.write(actor, transaction =>
      setChurchFields(transaction, actor, churchIds, { published }),
    );
  }

  previewCopy(actor: Actor, copy: TimetableCopy): Promise<CopyPreview> {
    return this.database.readSnapshot(async db =>
      createCopyPreview(await readCopyPlans(db, actor, copy)),
    );
  }

  copyTimetable(actor: Actor, copy: ConfirmedCopy): Promise<BulkResult> {
    return this.writer.write(actor, async transaction => {
      const { db } = transaction;
      const plans = await readCopyPlans(db, actor, copy);
      // No plans remain when this is the retry of a copy whose reply was lost.
      if (plans.length > 0 && getPlanDigest(plans) !== copy.digest) {
        throw new ApiError(
          'version_conflict',
          'A timetable changed after the preview that gave digest',
        );
      }
      await deleteRules(
        db,
        plans.flatMap(plan => plan.deletedRules.map(rule => rule.id)),
      );
      await insertRows(
        db,
        rules,
        plans.flatMap(({ church, addedRules }) =>
          addedRules.map(rule => ({
            ...rule,
            id: randomUUID(),
            churchId: church.id,
            version: INITIAL_VERSION,
          })),
        ),
      );
      for (const { church } of plans) {
        transaction.markSchedulesChanged([church.id]);
        transaction.logChange(describeChurchChange(church, 'update'));
      }
      return { changedChurchCount: plans.length };
    });
  }
}

async function setChurchFields(
  transaction: WriteTransaction,
  actor: Actor,
  churchIds: string[],
  fields: Partial<ChurchRow>,
): Promise<BulkResult> {
  const selectedChurches = await getChurchesInScope(
    transaction.db,
    actor,
    churchIds,
  );
  const changedChurches = selectedChurches.filter(
    church => !hasSameFields(church, fields),
  );
  const changedIds = changedChurches.map(church => church.id);
  await updateChurches(transaction.db, changedIds, fields);
  transaction.markChurchesChanged(changedIds);
  changedChurches.forEach(church =>
    transaction.logChange(describeChurchChange(church, 'update')),
  );
  return { changedChurchCount: changedIds.length };
}

/** Copies the rules that have not ended. Events, exceptions and closures belong to one church. */
async function readCopyPlans(
  db: Database,
  actor: Actor,
  { sourceChurchId, churchIds, mode }: TimetableCopy,
): Promise<ChurchCopyPlan[]> {
  const [source] = await attachTimetables(db, [
    await getChurchInScope(db, actor, sourceChurchId),
  ]);
  const selectedChurches = await getChurchesInScope(db, actor, churchIds);
  const today = getBeirutToday();
  const sourceRules = source.rules.filter(
    rule => !rule.validUntil || rule.validUntil >= today,
  );
  if (sourceRules.length === 0) {
    throw new ApiError(
      'timetable_empty',
      `Church ${sourceChurchId} has no current rule to copy`,
    );
  }
  const targets = await attachTimetables(
    db,
    selectedChurches.filter(church => church.id !== sourceChurchId),
  );
  return planCopy(sourceRules, targets, mode);
}

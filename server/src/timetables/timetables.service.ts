import { findOrphanedExceptions, ruleOccursOn } from '@naqous/domain';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import type { StaffChurch } from '../churches/churches.dto.js';
import type { Database } from '../database/database.service.js';
import { getRecord } from '../database/records.js';
import { type ExceptionRow, rules } from '../database/schema/index.js';
import { ApiError, createValidationError } from '../errors/api-error.js';
import { EXCEPTION_KIND, RULE_KIND } from './entry-kinds.js';
import type { ExceptionCreate, ExceptionUpdate } from './exceptions.dto.js';
import type { RuleCreate, RuleUpdate } from './rules.dto.js';
import { TimetableWriter } from './timetable-writer.js';
import {
  deleteExceptions,
  getEasterCalendar,
  listExceptions,
} from './timetables.repository.js';

type EditedRule = typeof rules.$inferInsert & { id: string };

/** Keeps every exception on a date that its rule has. */
@Injectable()
export class TimetablesService {
  constructor(private readonly writer: TimetableWriter) {}

  /** A repeated create edits the rule, which may have exceptions by then. */
  createRule(actor: Actor, rule: RuleCreate): Promise<StaffChurch> {
    return this.writer.create(actor, RULE_KIND, rule, assertNoOrphans);
  }

  updateRule(
    actor: Actor,
    id: string,
    { deleteOrphanedExceptions, ...update }: RuleUpdate,
  ): Promise<StaffChurch> {
    return this.writer.update(actor, RULE_KIND, id, update, (db, rule) =>
      deleteOrphanedExceptions
        ? deleteOrphans(db, rule)
        : assertNoOrphans(db, rule),
    );
  }

  createException(
    actor: Actor,
    exception: ExceptionCreate,
  ): Promise<StaffChurch> {
    return this.writer.create(
      actor,
      EXCEPTION_KIND,
      exception,
      assertExceptionDate,
    );
  }

  updateException(
    actor: Actor,
    id: string,
    update: ExceptionUpdate,
  ): Promise<StaffChurch> {
    return this.writer.update(
      actor,
      EXCEPTION_KIND,
      id,
      update,
      assertExceptionDate,
    );
  }
}

async function listOrphans(
  db: Database,
  rule: EditedRule,
): Promise<ExceptionRow[]> {
  const exceptions = await listExceptions(db, rule.id);
  if (exceptions.length === 0) {
    return [];
  }
  const easterCalendar = await getEasterCalendar(db, rule.churchId);
  return findOrphanedExceptions(rule, exceptions, easterCalendar);
}

async function assertNoOrphans(db: Database, rule: EditedRule): Promise<void> {
  const orphans = await listOrphans(db, rule);
  if (orphans.length > 0) {
    throw new ApiError(
      'orphaned_exceptions',
      'PUT the rule with deleteOrphanedExceptions to delete the exceptions in orphanedDates',
      { orphanedDates: orphans.map(orphan => orphan.date) },
    );
  }
}

async function deleteOrphans(db: Database, rule: EditedRule): Promise<void> {
  const orphans = await listOrphans(db, rule);
  await deleteExceptions(
    db,
    orphans.map(orphan => orphan.id),
  );
}

async function assertExceptionDate(
  db: Database,
  { id, ruleId, date }: Pick<ExceptionRow, 'id' | 'ruleId' | 'date'>,
): Promise<void> {
  const rule = await getRecord(db, rules, ruleId);
  if (!ruleOccursOn(rule, date, await getEasterCalendar(db, rule.churchId))) {
    throw createValidationError({ date: 'not_an_occurrence' });
  }
  const siblings = await listExceptions(db, ruleId);
  if (siblings.some(sibling => sibling.date === date && sibling.id !== id)) {
    throw new ApiError(
      'exception_exists',
      `Rule ${ruleId} already has an exception on ${date}`,
    );
  }
}

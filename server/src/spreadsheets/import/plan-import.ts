import type { Actor } from '../../access/actor.js';
import type { Database } from '../../database/database.service.js';
import { attachTimetables } from '../../timetables/timetables.repository.js';
import {
  listChurches,
  readGroupingDirectory,
} from '../spreadsheets.repository.js';
import { ChurchMatcher } from './church-matcher.js';
import {
  type ChurchPlan,
  planChurch,
  type PlanningContext,
} from './plan-church.js';
import { type RulePlan, RulePlanner } from './plan-rules.js';
import type { SheetRow } from './sheet.js';
import { warnOfDuplicates } from './warn-of-duplicates.js';

export interface PlannedChurch extends ChurchPlan {
  /** The first row that describes the church. */
  row: SheetRow;
  rules: RulePlan[];
}

const EMPTY_TIMETABLE = { rules: [], exceptions: [] };

/** Compares the sheet with the database, and adds what it refuses to the sheet's errors. */
export async function planImport(
  db: Database,
  actor: Actor | null,
  input: Omit<PlanningContext, 'directory'>,
): Promise<PlannedChurch[]> {
  const { sheet } = input;
  const directory = await readGroupingDirectory(db, actor);
  const storedChurches = await listChurches(db, null);
  const groups = new ChurchMatcher(
    sheet,
    directory,
    storedChurches,
  ).groupRows();
  const timetables = await attachTimetables(
    db,
    groups.flatMap(({ stored }) => (stored ? [{ id: stored.id }] : [])),
  );
  const timetablesById = new Map(
    timetables.map(timetable => [timetable.id, timetable]),
  );

  const plans: PlannedChurch[] = [];
  for (const group of groups) {
    const { stored, rows } = group;
    if (stored && !directory.getGrouping(stored.groupingId).isInScope) {
      sheet.addError(
        'grouping_forbidden',
        rows[0],
        rows[0].cells.churchId ? 'churchId' : 'grouping',
      );
      continue;
    }
    const plan = planChurch({ ...input, directory }, group);
    // The rules of a refused church are still checked, so that one dry run lists every error.
    const groupingId = (plan?.fields ?? stored)?.groupingId;
    const easterCalendar = groupingId
      ? directory.getGrouping(groupingId).easterCalendar
      : 'western';
    const timetable =
      (stored && timetablesById.get(stored.id)) ?? EMPTY_TIMETABLE;
    const rules = new RulePlanner(sheet, timetable, easterCalendar).planRules(
      rows,
    );
    if (plan) {
      plans.push({ ...plan, row: rows[0], rules });
    }
  }
  const visibleChurches = storedChurches.filter(
    church =>
      (church.published && !church.hidden) ||
      directory.getGrouping(church.groupingId).isInScope,
  );
  warnOfDuplicates(sheet, plans, visibleChurches);
  return plans;
}

import type { Database } from '../../src/database/database.service.js';
import {
  closures,
  events,
  exceptions,
  reports,
} from '../../src/database/schema/index.js';
import {
  buildChurchBody,
  buildClosureBody,
  buildDenominationBody,
  buildEventBody,
  buildExceptionBody,
  buildGroupingBody,
  buildInvitationBody,
  buildRuleBody,
  SUNDAY,
} from '../support/bodies.js';
import {
  insertChurch,
  insertDenomination,
  insertGrouping,
  insertRule,
  insertStaffUser,
} from '../support/fixtures.js';

/** The ids of one record of each type. The church's records are in `grouping`. */
export type RecordIds = Record<
  | 'church'
  | 'rule'
  | 'event'
  | 'exception'
  | 'closure'
  | 'report'
  | 'grouping'
  | 'emptyGrouping'
  | 'emptyDenomination'
  | 'staff',
  string
>;

export interface StaffRoute {
  /** The method and path as openapi.json has them. */
  route: `${'GET' | 'POST' | 'PUT' | 'DELETE'} /${string}`;
  /** `staff`: any editor; `grouping`: editors of the record's grouping. */
  access: 'staff' | 'grouping' | 'admin';
  /** The record whose id replaces `{id}`. */
  id?: keyof RecordIds;
  query?: string;
  buildBody?: (ids: RecordIds) => object;
}

export async function insertRecords(db: Database): Promise<RecordIds> {
  const { id: churchId, groupingId } = await insertChurch(db);
  const rule = await insertRule(db, { churchId });
  const [event] = await db
    .insert(events)
    .values({
      churchId,
      eventType: 'mass',
      date: SUNDAY,
      startTime: '12:00',
      durationMin: 30,
    })
    .returning();
  const [exception] = await db
    .insert(exceptions)
    .values({ ruleId: rule.id, date: '2027-01-24', action: 'cancel' })
    .returning();
  const [closure] = await db
    .insert(closures)
    .values({ churchId, startDate: SUNDAY, endDate: SUNDAY })
    .returning();
  const [report] = await db
    .insert(reports)
    .values({ churchId, topic: 'time', message: 'Wrong time' })
    .returning();
  return {
    church: churchId,
    grouping: groupingId,
    rule: rule.id,
    event: event.id,
    exception: exception.id,
    closure: closure.id,
    report: report.id,
    emptyGrouping: (await insertGrouping(db)).id,
    emptyDenomination: (await insertDenomination(db)).id,
    staff: (await insertStaffUser(db, { groupingIds: [] })).id,
  };
}

const EDIT = { version: 1 };

/** A valid call to every route that needs a session. */
export const STAFF_ROUTES: StaffRoute[] = [
  { route: 'GET /auth/me', access: 'staff' },
  { route: 'POST /auth/sign-out', access: 'staff' },
  { route: 'GET /staff/churches', access: 'staff' },
  { route: 'GET /staff/churches/{id}', access: 'grouping', id: 'church' },
  { route: 'GET /staff/feast-gaps', access: 'staff' },
  {
    route: 'POST /staff/duplicate-check',
    access: 'staff',
    buildBody: ids => buildChurchBody(ids.grouping),
  },
  { route: 'GET /staff/reports', access: 'staff' },
  {
    route: 'POST /staff/reports/{id}/resolve',
    access: 'grouping',
    id: 'report',
  },
  {
    route: 'POST /churches',
    access: 'grouping',
    buildBody: ids => buildChurchBody(ids.grouping),
  },
  {
    route: 'PUT /churches/{id}',
    access: 'grouping',
    id: 'church',
    buildBody: ids => buildChurchBody(ids.grouping, { ...EDIT, town: 'Tyre' }),
  },
  { route: 'DELETE /churches/{id}', access: 'grouping', id: 'church' },
  {
    route: 'POST /churches/{id}/confirm-times',
    access: 'grouping',
    id: 'church',
  },
  {
    route: 'POST /rules',
    access: 'grouping',
    buildBody: ids => buildRuleBody(ids.church),
  },
  {
    route: 'PUT /rules/{id}',
    access: 'grouping',
    id: 'rule',
    buildBody: ids => buildRuleBody(ids.church, { ...EDIT, durationMin: 45 }),
  },
  { route: 'DELETE /rules/{id}', access: 'grouping', id: 'rule' },
  {
    route: 'POST /events',
    access: 'grouping',
    buildBody: ids => buildEventBody(ids.church),
  },
  {
    route: 'PUT /events/{id}',
    access: 'grouping',
    id: 'event',
    buildBody: ids => buildEventBody(ids.church, EDIT),
  },
  { route: 'DELETE /events/{id}', access: 'grouping', id: 'event' },
  {
    route: 'POST /exceptions',
    access: 'grouping',
    buildBody: ids => buildExceptionBody(ids.rule),
  },
  {
    route: 'PUT /exceptions/{id}',
    access: 'grouping',
    id: 'exception',
    buildBody: ids => buildExceptionBody(ids.rule, EDIT),
  },
  { route: 'DELETE /exceptions/{id}', access: 'grouping', id: 'exception' },
  {
    route: 'POST /closures',
    access: 'grouping',
    buildBody: ids => buildClosureBody(ids.church),
  },
  {
    route: 'PUT /closures/{id}',
    access: 'grouping',
    id: 'closure',
    buildBody: ids => buildClosureBody(ids.church, EDIT),
  },
  { route: 'DELETE /closures/{id}', access: 'grouping', id: 'closure' },
  {
    route: 'PUT /admin/churches/{id}/hidden',
    access: 'admin',
    id: 'church',
    buildBody: () => ({ hidden: true }),
  },
  {
    route: 'POST /admin/denominations',
    access: 'admin',
    buildBody: () => buildDenominationBody(),
  },
  {
    route: 'PUT /admin/denominations/{id}',
    access: 'admin',
    id: 'emptyDenomination',
    buildBody: () => buildDenominationBody(EDIT),
  },
  {
    route: 'DELETE /admin/denominations/{id}',
    access: 'admin',
    id: 'emptyDenomination',
  },
  {
    route: 'POST /admin/groupings',
    access: 'admin',
    buildBody: ids => buildGroupingBody(ids.emptyDenomination),
  },
  {
    route: 'PUT /admin/groupings/{id}',
    access: 'admin',
    id: 'emptyGrouping',
    buildBody: ids => buildGroupingBody(ids.emptyDenomination, EDIT),
  },
  {
    route: 'DELETE /admin/groupings/{id}',
    access: 'admin',
    id: 'emptyGrouping',
  },
  { route: 'GET /admin/staff', access: 'admin' },
  {
    route: 'POST /admin/staff',
    access: 'admin',
    buildBody: () => buildInvitationBody(),
  },
  {
    route: 'PUT /admin/staff/{id}',
    access: 'admin',
    id: 'staff',
    buildBody: ids => ({
      ...EDIT,
      role: 'editor',
      groupingIds: [ids.grouping],
    }),
  },
  { route: 'DELETE /admin/staff/{id}', access: 'admin', id: 'staff' },
  { route: 'GET /admin/records', access: 'admin', query: 'q=elias' },
  { route: 'GET /admin/changes', access: 'admin' },
];

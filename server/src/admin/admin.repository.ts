import { Injectable } from '@nestjs/common';
import { and, desc, eq, getTableColumns, lt, sql } from 'drizzle-orm';
import { DatabaseService } from '../database/database.service.js';
import { selectInstant } from '../database/queries.js';
import { changeLog } from '../database/schema/index.js';
import { idSchema } from '../validation/fields.js';
import type { Change, ChangesQuery, FoundRecord } from './admin.dto.js';

const MAX_FOUND_RECORDS = 50;

/** Every record that an admin can act on, with the text by which it is found. */
const searchableRecords = sql`
  select 1 as rank, 'denomination' as type, id, null::uuid as church_id, name_en, name_ar,
    null as detail_en, null as detail_ar, false as hidden, concat_ws(' ', name_en, name_ar) as text
  from denominations
  union all
  select 2, 'grouping', id, null, name_en, name_ar, null, null, false, concat_ws(' ', name_en, name_ar)
  from groupings
  union all
  select 3, 'staff', id, null, email, null, null, null, false, email
  from staff_users
  union all
  select 4, 'church', id, id, name_en, name_ar, town, town_ar, hidden,
    concat_ws(' ', name_en, name_ar, town, town_ar)
  from churches
  union all
  select 5, entry.type, entry.id, churches.id, name_en, name_ar, text_en, text_ar, hidden,
    nullif(concat_ws(' ', text_en, text_ar), '')
  from churches join (
    select 'rule' as type, id, church_id, nullif(concat_ws(' · ', title_en, note_en), '') as text_en,
      nullif(concat_ws(' · ', title_ar, note_ar), '') as text_ar
    from rules
    union all
    select 'event', id, church_id, nullif(concat_ws(' · ', title_en, note), ''), title_ar from events
    union all
    select 'closure', id, church_id, note_en, note_ar from closures
    union all
    select 'exception', exceptions.id, church_id, note, null
    from exceptions join rules on rules.id = exceptions.rule_id
  ) as entry on entry.church_id = churches.id`;

@Injectable()
export class AdminRepository {
  constructor(private readonly database: DatabaseService) {}

  /** Matches an id, or every word of `query` in any order and letter case. */
  async findRecords(query: string): Promise<FoundRecord[]> {
    const wordConditions = query
      .split(/\s+/)
      .map(word => sql`strpos(lower(text), lower(${word})) > 0`);
    const condition = idSchema.safeParse(query).success
      ? sql`id = ${query}`
      : and(...wordConditions);
    const { rows } = await this.database.db.execute<FoundRecord>(sql`
      select type as "recordType", id, church_id as "churchId", name_en as "nameEn",
        name_ar as "nameAr", detail_en as "detailEn", detail_ar as "detailAr", hidden
      from (${searchableRecords}) as record
      where ${condition}
      order by rank, name_en, name_ar, id
      limit ${MAX_FOUND_RECORDS}`);
    return rows;
  }

  listChanges({ before, recordId, limit }: ChangesQuery): Promise<Change[]> {
    return this.database.db
      .select({
        ...getTableColumns(changeLog),
        changedAt: selectInstant<string>(changeLog.changedAt),
      })
      .from(changeLog)
      .where(
        and(
          before ? lt(changeLog.id, before) : undefined,
          recordId ? eq(changeLog.recordId, recordId) : undefined,
        ),
      )
      .orderBy(desc(changeLog.id))
      .limit(limit);
  }
}

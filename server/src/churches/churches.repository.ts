import { and, eq, sql } from 'drizzle-orm';
import type { Database } from '../database/database.service.js';
import { isAnyId, selectInstant } from '../database/queries.js';
import { churches } from '../database/schema/index.js';
import { attachTimetables } from '../timetables/timetables.repository.js';
import type { Church, StaffChurch } from './churches.dto.js';

export const isPublicChurch = sql`(${churches.published} and not ${churches.hidden})`;

export const churchIdentityColumns = {
  id: churches.id,
  nameEn: churches.nameEn,
  nameAr: churches.nameAr,
  groupingId: churches.groupingId,
  lat: churches.lat,
  lon: churches.lon,
  positionAccuracy: churches.positionAccuracy,
  town: churches.town,
  townAr: churches.townAr,
};

const publicColumns = {
  ...churchIdentityColumns,
  addressText: churches.addressText,
  phone: churches.phone,
  whatsapp: churches.whatsapp,
  email: churches.email,
  website: churches.website,
  timesConfirmedAt: selectInstant<string | null>(churches.timesConfirmedAt),
  updatedAt: selectInstant<string>(churches.updatedAt),
};

/** Leaves out the ids of deleted, unpublished and hidden churches. */
export async function readPublicChurches(
  db: Database,
  ids: string[],
): Promise<Church[]> {
  const rows = await db
    .select(publicColumns)
    .from(churches)
    .where(and(isAnyId(churches.id, ids), isPublicChurch))
    .orderBy(churches.id);
  return attachTimetables(db, rows);
}

/** The caller has checked that the church exists and is in scope. */
export async function readStaffChurch(
  db: Database,
  id: string,
): Promise<StaffChurch> {
  const rows = await db
    .select({
      ...publicColumns,
      published: churches.published,
      hidden: churches.hidden,
      version: churches.version,
      sourceUrl: churches.sourceUrl,
    })
    .from(churches)
    .where(eq(churches.id, id));
  const [church] = await attachTimetables(db, rows);
  return church;
}

/** Keeps the version, since no form that an editor has open holds this flag. */
export async function setChurchHidden(
  db: Database,
  id: string,
  hidden: boolean,
): Promise<void> {
  await db.update(churches).set({ hidden }).where(eq(churches.id, id));
}

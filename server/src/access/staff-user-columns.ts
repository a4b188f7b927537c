import { sql } from 'drizzle-orm';
import { staffUsers } from '../database/schema/index.js';

/** Selects an `Actor` from `staff_users`. */
export const staffUserColumns = {
  id: staffUsers.id,
  email: staffUsers.email,
  role: staffUsers.role,
  status: staffUsers.status,
  version: staffUsers.version,
  groupingIds: sql<string[]>`array(
    select grouping_id::text from staff_groupings
    where staff_user_id = staff_users.id order by grouping_id)`,
};

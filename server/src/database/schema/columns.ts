import { customType, timestamp } from 'drizzle-orm/pg-core';

/** A `time` column read as `HH:mm`; PostgreSQL itself appends the seconds. */
export const wallClockTime = customType<{ data: string }>({
  dataType: () => 'time(0)',
  fromDriver: value => String(value).slice(0, 'HH:mm'.length),
});

export const WITH_TIME_ZONE = { withTimezone: true } as const;

export const creationColumns = {
  createdAt: timestamp(WITH_TIME_ZONE).notNull().defaultNow(),
};

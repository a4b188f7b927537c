import { createRequire } from 'node:module';
import moment from 'moment-timezone';

const TIME_ZONE = 'Asia/Beirut';

export function getBeirutToday(): string {
  return moment.tz(TIME_ZONE).format('YYYY-MM-DD');
}

/** A nonexistent time shifts forward; a repeated one takes its first instant. */
export function toIsoInstant(date: string, time: string): string {
  return moment.tz(`${date}T${time}`, moment.ISO_8601, TIME_ZONE).toISOString();
}

/** Returns the zone in the packed format that `moment.tz.add` reads. */
export function loadTimeZoneRules(): string {
  const { zones }: { zones: string[] } = createRequire(import.meta.url)(
    'moment-timezone/data/packed/latest.json',
  );
  const packedZone = zones.find(zone => zone.startsWith(`${TIME_ZONE}|`));
  if (!packedZone) {
    throw new Error(`moment-timezone has no zone named ${TIME_ZONE}`);
  }
  return packedZone;
}

import moment from 'moment-timezone/moment-timezone';
import { BUNDLED_TIME_ZONE_RULES } from './bundledTimeZoneRules';

export const BEIRUT_TIME_ZONE = 'Asia/Beirut';
export const MS_PER_MINUTE = 60_000;

let activeZone: { packedRules: string; zone: moment.MomentZone } | undefined;

/** Epoch milliseconds by date, then by time. `zone.parse` is slow without a JIT. */
const instantCache = new Map<string, Map<string, number>>();

function loadZone(packedRules: string): moment.MomentZone | null {
  const [name, ...fields] = packedRules.split('|');
  if (name !== BEIRUT_TIME_ZONE || fields.length < 4) {
    return null;
  }
  moment.tz.add(packedRules);
  const zone = moment.tz.zone(BEIRUT_TIME_ZONE);
  return zone?.offsets.every(Number.isFinite) ? zone : null;
}

function activateZone(packedRules: string): moment.MomentZone {
  const zone = loadZone(packedRules) ?? loadZone(BUNDLED_TIME_ZONE_RULES);
  if (!zone) {
    throw new Error('BUNDLED_TIME_ZONE_RULES is not a packed Asia/Beirut zone');
  }
  activeZone = { packedRules, zone };
  instantCache.clear();
  return zone;
}

function getZone(): moment.MomentZone {
  return activeZone?.zone ?? activateZone(BUNDLED_TIME_ZONE_RULES);
}

/** Null or malformed `packedRules` select the bundled rules. */
export function setTimeZoneRules(packedRules: string | null): void {
  const rules = packedRules ?? BUNDLED_TIME_ZONE_RULES;
  if (rules !== activeZone?.packedRules) {
    activateZone(rules);
  }
}

/** A nonexistent `time` shifts forward; a repeated one takes its first instant. */
export function toBeirutEpochMs(date: string, time: string): number {
  let instantsByTime = instantCache.get(date);
  const cachedMs = instantsByTime?.get(time);
  if (cachedMs !== undefined) {
    return cachedMs;
  }
  const wallClockMs = Date.parse(`${date}T${time}:00Z`);
  const epochMs = wallClockMs + getZone().parse(wallClockMs) * MS_PER_MINUTE;
  instantsByTime ??= new Map();
  instantCache.set(date, instantsByTime.set(time, epochMs));
  return epochMs;
}

export function toBeirutInstant(date: string, time: string): Date {
  return new Date(toBeirutEpochMs(date, time));
}

function formatWallClock(instant: Date): string {
  const epochMs = instant.getTime();
  const offsetMs = getZone().utcOffset(epochMs) * MS_PER_MINUTE;
  return new Date(epochMs - offsetMs).toISOString();
}

/** `YYYY-MM-DD` in Beirut. */
export function getBeirutDate(instant: Date): string {
  return formatWallClock(instant).slice(0, 10);
}

/** `HH:mm` in Beirut. */
export function getBeirutTime(instant: Date): string {
  return formatWallClock(instant).slice(11, 16);
}

import { MS_PER_MINUTE } from '../schedule/beirutTime';
import { findNextOccurrence } from '../schedule/findNextOccurrence';
import type { NearbyChurch, NearbyPrayer } from './nearbyChurches';
import { getDriveMinutes, type Travel } from './travel';

/** Time to park and walk in. */
const ARRIVAL_MARGIN_MIN = 5;
const LEAVE_BY_HORIZON_MIN = 120;
/** Without a route, this speed only rules out a mass that is plainly too far. */
const STRAIGHT_LINE_M_PER_MIN = 750;

export interface NextMass extends NearbyPrayer {
  /** Null without a road route to an exact position, or over two hours ahead. */
  leaveBy: Date | null;
}

function getTravelMinutes({ route, straightLineM }: Travel): number {
  return route
    ? getDriveMinutes(route)
    : Math.ceil(straightLineM / STRAIGHT_LINE_M_PER_MIN);
}

function getLeaveBy(
  { entry, travel, occurrence }: NearbyPrayer,
  now: Date,
): Date | null {
  const startMs = occurrence.startAt.getTime();
  if (
    !travel.route ||
    entry.church.positionAccuracy !== 'exact' ||
    startMs - now.getTime() > LEAVE_BY_HORIZON_MIN * MS_PER_MINUTE
  ) {
    return null;
  }
  const leadMin = getDriveMinutes(travel.route) + ARRIVAL_MARGIN_MIN;
  return new Date(startMs - leadMin * MS_PER_MINUTE);
}

/** Returns the earliest mass that the user can reach; a tie goes to the first church. */
export function findNextMass(
  nearbyChurches: readonly NearbyChurch[],
  now: Date,
): NextMass | null {
  let earliest: NearbyPrayer | null = null;
  for (const nearby of nearbyChurches) {
    const travelMs =
      Math.max(1, getTravelMinutes(nearby.travel)) * MS_PER_MINUTE;
    const occurrence = findNextOccurrence(nearby.schedule, now, {
      eventTypes: ['mass'],
      matches: ({ startAt }) => startAt.getTime() >= now.getTime() + travelMs,
    });
    if (
      occurrence &&
      (!earliest || occurrence.startAt < earliest.occurrence.startAt)
    ) {
      earliest = { ...nearby, occurrence };
    }
  }
  return earliest && { ...earliest, leaveBy: getLeaveBy(earliest, now) };
}

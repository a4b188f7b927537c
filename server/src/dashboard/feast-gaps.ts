import {
  type EasterCalendar,
  type FeastCode,
  hasSpecialTimes,
  listFeastsWithoutSpecialTimes,
} from '@naqous/domain';
import type { Denomination } from '../reference/reference.dto.js';
import type { Timetable } from '../timetables/timetables.repository.js';
import type { FeastGap } from './dashboard.dto.js';

const EMPTY_SCHEDULE = { rules: [], events: [], exceptions: [] };

interface Feast {
  date: string;
  feast: FeastCode;
  denominationId: string;
  easterCalendar: EasterCalendar;
}

/** Lists the feasts of every denomination by date. Both bounds are inclusive. */
export function listFeasts(
  denominations: Denomination[],
  fromDate: string,
  toDate: string,
): Feast[] {
  return denominations
    .flatMap(denomination =>
      listFeastsWithoutSpecialTimes(
        EMPTY_SCHEDULE,
        denomination,
        fromDate,
        toDate,
      ).map(feast => ({
        ...feast,
        denominationId: denomination.id,
        easterCalendar: denomination.easterCalendar,
      })),
    )
    .sort((first, second) => first.date.localeCompare(second.date));
}

/** A church that `timetables` leaves out has no special times on any feast. */
export function findFeastGaps(
  feasts: Feast[],
  churches: { id: string; denominationId: string }[],
  timetables: (Timetable & { id: string })[],
): FeastGap[] {
  const timetablesById = new Map(
    timetables.map(timetable => [timetable.id, timetable]),
  );
  const gaps = new Map<string, FeastGap>();
  for (const { date, feast, denominationId, easterCalendar } of feasts) {
    const churchIds = churches
      .filter(church => church.denominationId === denominationId)
      .map(church => church.id)
      .filter(id => {
        const timetable = timetablesById.get(id);
        return (
          !timetable || !hasSpecialTimes({ ...timetable, easterCalendar }, date)
        );
      });
    const key = `${date} ${feast}`;
    const earlierIds = gaps.get(key)?.churchIds ?? [];
    gaps.set(key, { date, feast, churchIds: earlierIds.concat(churchIds) });
  }
  return [...gaps.values()].filter(gap => gap.churchIds.length > 0);
}

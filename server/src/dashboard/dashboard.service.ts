import {
  addDays,
  hasSpecialTimes,
  listFeastsWithoutSpecialTimes,
} from '@naqous/domain';
import { Injectable } from '@nestjs/common';
import type { Actor } from '../access/actor.js';
import { getChurchInScope } from '../churches/church-access.js';
import type { StaffChurch } from '../churches/churches.dto.js';
import { readStaffChurch } from '../churches/churches.repository.js';
import { DatabaseService } from '../database/database.service.js';
import { listDenominations } from '../reference/reference.repository.js';
import { getBeirutToday } from '../time/beirut-time.js';
import { attachTimetables } from '../timetables/timetables.repository.js';
import type {
  ChurchSummary,
  Duplicate,
  DuplicateCheck,
  FeastGap,
} from './dashboard.dto.js';
import {
  listChurchesWithRules,
  listChurchSummaries,
  listVisibleChurchesAround,
} from './dashboard.repository.js';
import { CANDIDATE_MARGIN_DEGREES, selectDuplicates } from './duplicates.js';

const FEAST_NOTICE_DAYS = 21;
const EMPTY_SCHEDULE = { rules: [], events: [], exceptions: [] };

@Injectable()
export class DashboardService {
  constructor(private readonly database: DatabaseService) {}

  listChurches(actor: Actor): Promise<ChurchSummary[]> {
    return listChurchSummaries(this.database.db, actor, getBeirutToday());
  }

  getChurch(actor: Actor, id: string): Promise<StaffChurch> {
    return this.database.readSnapshot(async db => {
      await getChurchInScope(db, actor, id);
      return readStaffChurch(db, id);
    });
  }

  async findDuplicates(
    actor: Actor,
    church: DuplicateCheck,
  ): Promise<Duplicate[]> {
    const candidates = await listVisibleChurchesAround(
      this.database.db,
      actor,
      church,
      CANDIDATE_MARGIN_DEGREES,
    );
    return selectDuplicates(church, candidates);
  }

  /** Lists, for each coming feast, the churches that would show regular times. */
  listFeastGaps(
    actor: Actor,
    fromDate = getBeirutToday(),
  ): Promise<FeastGap[]> {
    const toDate = addDays(fromDate, FEAST_NOTICE_DAYS);
    return this.database.readSnapshot(async db => {
      const gaps = new Map<string, FeastGap>();
      for (const denomination of await listDenominations(db)) {
        const feasts = listFeastsWithoutSpecialTimes(
          EMPTY_SCHEDULE,
          denomination,
          fromDate,
          toDate,
        );
        if (feasts.length === 0) {
          continue;
        }
        const churches = await listChurchesWithRules(
          db,
          actor,
          denomination.id,
          fromDate,
        );
        const datedChurches = await attachTimetables(
          db,
          churches.filter(church => church.hasDatedEntries),
        );
        const { easterCalendar } = denomination;
        for (const { date, feast } of feasts) {
          const coveredIds = new Set(
            datedChurches
              .filter(church =>
                hasSpecialTimes({ ...church, easterCalendar }, date),
              )
              .map(church => church.id),
          );
          const churchIds = churches
            .map(church => church.id)
            .filter(id => !coveredIds.has(id));
          const key = `${date} ${feast}`;
          gaps.set(key, {
            date,
            feast,
            churchIds: churchIds.concat(gaps.get(key)?.churchIds ?? []),
          });
        }
      }
      return [...gaps.values()]
        .filter(gap => gap.churchIds.length > 0)
        .sort((first, second) => first.date.localeCompare(second.date));
    });
  }
}

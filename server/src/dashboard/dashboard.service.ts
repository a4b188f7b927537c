import { addDays } from '@naqous/domain';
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
import { findFeastGaps, listFeasts } from './feast-gaps.js';

const FEAST_NOTICE_DAYS = 21;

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
      const feasts = listFeasts(await listDenominations(db), fromDate, toDate);
      if (feasts.length === 0) {
        return [];
      }
      const churches = await listChurchesWithRules(db, actor, fromDate, toDate);
      const timetables = await attachTimetables(
        db,
        churches.filter(church => church.hasDatedEntries),
      );
      return findFeastGaps(feasts, churches, timetables);
    });
  }
}

import type { Database } from './database.service.js';
import type { changeLog } from './schema/index.js';

export type ChangeEntry = Omit<
  typeof changeLog.$inferInsert,
  'actorEmail' | 'changedAt'
>;

/** Collects what a write changed; `CatalogueWriter` stores it before COMMIT. */
export class WriteTransaction {
  readonly changedChurchIds = new Set<string>();
  readonly confirmedChurchIds = new Set<string>();
  readonly changeEntries: ChangeEntry[] = [];
  hasReferenceDataChanged = false;

  constructor(readonly db: Database) {}

  /** Sends created, edited or deleted churches to phones at their next sync. */
  markChurchesChanged(churchIds: Iterable<string>): void {
    for (const churchId of churchIds) {
      this.changedChurchIds.add(churchId);
    }
  }

  /** Marks the churches changed and renews their `timesConfirmedAt`. */
  markSchedulesChanged(churchIds: Iterable<string>): void {
    for (const churchId of churchIds) {
      this.changedChurchIds.add(churchId);
      this.confirmedChurchIds.add(churchId);
    }
  }

  /** Sends all denominations and groupings to phones at their next sync. */
  markReferenceDataChanged(): void {
    this.hasReferenceDataChanged = true;
  }

  logChange(entry: ChangeEntry): void {
    this.changeEntries.push(entry);
  }
}

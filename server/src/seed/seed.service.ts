import { Injectable } from '@nestjs/common';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import { STARTER_DENOMINATIONS } from './denominations.js';
import { DuplicateMatcher } from './duplicate-matcher.js';
import { STARTER_GROUPINGS } from './groupings.js';
import { SeedRepository } from './seed.repository.js';
import { type NewChurch, SourcesRepository } from './sources.repository.js';
import { readStarterChurches, type StarterChurch } from './starter-churches.js';

export interface SeedReport {
  denominationCount: number;
  groupingCount: number;
  churchCount: number;
}

function getGroupingKey(groupingCode: string): string {
  return `grouping:${groupingCode}`;
}

/**
 * Loads each starter record once and never updates one. A record whose parent
 * staff have deleted is left out.
 */
@Injectable()
export class SeedService {
  constructor(
    private readonly writer: CatalogueWriter,
    private readonly sources: SourcesRepository,
    private readonly repository: SeedRepository,
  ) {}

  async seedCatalogue(): Promise<SeedReport> {
    const starterChurches = await readStarterChurches();
    return this.writer.write(null, async transaction => ({
      denominationCount: await this.seedDenominations(transaction),
      groupingCount: await this.seedGroupings(transaction),
      churchCount: await this.seedChurches(transaction, starterChurches),
    }));
  }

  private async seedDenominations(
    transaction: WriteTransaction,
  ): Promise<number> {
    const rows = await this.claimNewRecords(
      transaction,
      STARTER_DENOMINATIONS.map(denomination => ({
        ...denomination,
        sourceKey: `denomination:${denomination.code}`,
      })),
    );
    await this.repository.insertDenominations(transaction, rows);
    return rows.length;
  }

  private async seedGroupings(transaction: WriteTransaction): Promise<number> {
    const newGroupings = await this.claimNewRecords(
      transaction,
      STARTER_GROUPINGS.map(grouping => ({
        ...grouping,
        sourceKey: getGroupingKey(grouping.code),
      })),
    );
    const denominationIds = await this.sources.getDenominationIdsByCode(
      transaction.db,
    );
    const rows = newGroupings.flatMap(grouping => {
      const denominationId = denominationIds.get(grouping.denominationCode);
      return denominationId ? [{ ...grouping, denominationId }] : [];
    });
    await this.repository.insertGroupings(transaction, rows);
    return rows.length;
  }

  private async seedChurches(
    transaction: WriteTransaction,
    starterChurches: StarterChurch[],
  ): Promise<number> {
    const { db } = transaction;
    const storedChurches = await this.sources.listComparableChurches(db);
    const matcher = new DuplicateMatcher(
      storedChurches.filter(
        ({ sourceKey }) => !sourceKey?.startsWith('starter:'),
      ),
    );
    const denominationIds = await this.sources.getDenominationIdsByCode(db);
    const groupingIds = await this.repository.getGroupingIdsBySourceKey(db);

    const rows: NewChurch[] = [];
    for (const church of await this.claimNewRecords(
      transaction,
      starterChurches,
    )) {
      const denominationId = denominationIds.get(church.denominationCode);
      if (!denominationId || matcher.matchChurch(church)) {
        continue;
      }
      const groupingId = church.groupingCode
        ? groupingIds.get(getGroupingKey(church.groupingCode))
        : await this.sources.ensureUnassignedGrouping(
            transaction,
            denominationId,
          );
      if (groupingId) {
        rows.push({ ...church, groupingId, published: true });
      }
    }
    await this.sources.insertChurches(transaction, rows);
    return rows.length;
  }

  /** Returns the records that no earlier run has seen, and marks them as loaded. */
  private async claimNewRecords<Entry extends { sourceKey: string }>(
    { db }: WriteTransaction,
    records: Entry[],
  ): Promise<Entry[]> {
    const loadedKeys = await this.sources.getLoadedKeys(db);
    const newRecords = records.filter(
      ({ sourceKey }) => !loadedKeys.has(sourceKey),
    );
    await this.sources.addLoadedKeys(db, newRecords);
    return newRecords;
  }
}

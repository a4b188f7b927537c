import { findNearestTown, getBuiltInPlaces, type Place } from '@naqous/domain';
import { Injectable } from '@nestjs/common';
import { CatalogueWriter } from '../database/catalogue-writer.js';
import type { Database } from '../database/database.service.js';
import type { WriteTransaction } from '../database/write-transaction.js';
import {
  type ComparableChurch,
  DuplicateMatcher,
} from '../seed/duplicate-matcher.js';
import {
  type NewChurch,
  SourcesRepository,
} from '../seed/sources.repository.js';
import { readStarterChurches } from '../seed/starter-churches.js';
import type { OsmChurch } from './osm-churches.js';
import { OsmImportRepository } from './osm-import.repository.js';

export interface ImportOptions {
  publish?: boolean;
  dryRun?: boolean;
}

export interface OsmImportReport {
  createdCount: number;
  /** Churches that the catalogue or the starter list has under another key. */
  duplicateCount: number;
  previouslyLoadedCount: number;
  /** Drafts of an earlier run that this run published. */
  publishedDraftCount: number;
}

type LocatedChurch = OsmChurch & ComparableChurch & { townAr: string | null };

@Injectable()
export class OsmImportService {
  constructor(
    private readonly writer: CatalogueWriter,
    private readonly sources: SourcesRepository,
    private readonly repository: OsmImportRepository,
  ) {}

  /**
   * `settlements` are the extract's own. With the built-in towns alone, a
   * village's church would pass for its namesake in the next town.
   */
  importChurches(
    churches: OsmChurch[],
    settlements: Place[],
    { publish = false, dryRun = false }: ImportOptions = {},
  ): Promise<OsmImportReport> {
    const places = [...getBuiltInPlaces(), ...settlements];
    return this.writer.write(null, async transaction => {
      const { db } = transaction;
      const loadedKeys = await this.sources.getLoadedKeys(db);
      if (loadedKeys.size === 0) {
        throw new Error(
          'The database has no starter catalogue; run the seed command first',
        );
      }
      const unseenChurches = churches.filter(
        ({ sourceKey }) => !loadedKeys.has(sourceKey),
      );
      const newChurches = await this.removeDuplicates(
        db,
        unseenChurches.map(church => this.addTown(church, places)),
      );
      const draftIds = publish
        ? await this.repository.listUneditedDraftIds(
            db,
            churches.map(({ sourceKey }) => sourceKey),
          )
        : [];
      if (!dryRun) {
        // Duplicates too: deleting the stored church must not let its duplicate be imported.
        await this.sources.addLoadedKeys(db, unseenChurches);
        await this.insertChurches(transaction, newChurches, publish);
        await this.repository.publishChurches(transaction, draftIds);
      }
      return {
        createdCount: newChurches.length,
        duplicateCount: unseenChurches.length - newChurches.length,
        previouslyLoadedCount: churches.length - unseenChurches.length,
        publishedDraftCount: draftIds.length,
      };
    });
  }

  private addTown(church: OsmChurch, places: Place[]): LocatedChurch {
    const town = findNearestTown(places, church);
    return {
      ...church,
      positionAccuracy: 'exact',
      town: town?.name ?? '',
      townAr: town?.nameAr ?? null,
    };
  }

  /** Compares with the starter list too, which still has what staff deleted or moved. */
  private async removeDuplicates(
    db: Database,
    churches: LocatedChurch[],
  ): Promise<LocatedChurch[]> {
    const matcher = new DuplicateMatcher([
      ...(await this.sources.listComparableChurches(db)),
      ...(await readStarterChurches()),
    ]);
    const newChurches: LocatedChurch[] = [];
    for (const church of churches) {
      if (!matcher.matchChurch(church)) {
        matcher.addChurch(church);
        newChurches.push(church);
      }
    }
    return newChurches;
  }

  private async insertChurches(
    transaction: WriteTransaction,
    churches: LocatedChurch[],
    published: boolean,
  ): Promise<void> {
    const denominationIds = await this.sources.getDenominationIdsByCode(
      transaction.db,
    );
    const rows: NewChurch[] = [];
    for (const code of new Set(
      churches.map(({ denominationCode }) => denominationCode),
    )) {
      const denominationId =
        (code && denominationIds.get(code)) ??
        (await this.repository.ensureUnspecifiedDenomination(transaction));
      const groupingId = await this.sources.ensureUnassignedGrouping(
        transaction,
        denominationId,
      );
      const members = churches.filter(
        ({ denominationCode }) => denominationCode === code,
      );
      rows.push(
        ...members.map(church => ({ ...church, groupingId, published })),
      );
    }
    await this.sources.insertChurches(transaction, rows);
  }
}

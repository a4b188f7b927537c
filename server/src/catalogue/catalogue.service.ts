import { hash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { readPublicChurches } from '../churches/churches.repository.js';
import {
  type Database,
  DatabaseService,
} from '../database/database.service.js';
import {
  listDenominations,
  listGroupings,
} from '../reference/reference.repository.js';
import { Settings } from '../settings/settings.js';
import { loadTimeZoneRules } from '../time/beirut-time.js';
import type { Catalogue } from './catalogue.dto.js';
import { listChanges, readHead } from './catalogue.repository.js';
import { type Cursor, decodeCursor, encodeCursor } from './cursor.js';
import { PageCache } from './page-cache.js';

const compress = promisify(gzip);
const ZONE_DIGEST_LENGTH = 8;

@Injectable()
export class CatalogueService {
  private readonly cache = new PageCache();
  private readonly timeZoneRules = loadTimeZoneRules();
  private readonly zoneDigest = hash('sha256', this.timeZoneRules).slice(
    0,
    ZONE_DIGEST_LENGTH,
  );

  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
  ) {}

  /**
   * Returns the gzipped JSON of the page after `since`. The cache key holds the
   * newest revision's token, so a write on any instance retires every entry.
   */
  async getCompressedPage(since = ''): Promise<Buffer> {
    const requestedCursor = decodeCursor(since);
    const head = await readHead(this.database.db, requestedCursor);
    const cursor = head.isCursorKnown ? requestedCursor : null;
    return this.cache.getPage(
      JSON.stringify([head.token, cursor]),
      async () => {
        const page = await this.database.readSnapshot(db =>
          this.readPage(db, cursor),
        );
        return compress(JSON.stringify(page));
      },
    );
  }

  private async readPage(
    db: Database,
    requestedCursor: Cursor | null,
  ): Promise<Catalogue> {
    const head = await readHead(db, requestedCursor);
    const cursor = head.isCursorKnown ? requestedCursor : null;
    const pageSize = this.settings.cataloguePageSize;
    const changes = await listChanges(db, cursor, pageSize + 1);
    const hasMore = changes.length > pageSize;
    const changedIds = changes
      .slice(0, pageSize)
      .map(change => change.churchId);
    const churches = await readPublicChurches(db, changedIds);
    const publicIds = new Set(churches.map(church => church.id));

    const page: Catalogue = {
      cursor: encodeCursor({
        revision: head.revision,
        token: head.token,
        zoneDigest: this.zoneDigest,
        lastChange: hasMore ? changes[pageSize - 1] : null,
      }),
      isSnapshot: cursor === null,
      hasMore,
      churches,
      removedChurchIds: cursor
        ? changedIds.filter(id => !publicIds.has(id))
        : [],
    };
    if (!cursor || head.referenceRevision > cursor.revision) {
      page.denominations = await listDenominations(db);
      page.groupings = await listGroupings(db);
    }
    if (cursor?.zoneDigest !== this.zoneDigest) {
      page.timeZoneRules = this.timeZoneRules;
    }
    return page;
  }
}

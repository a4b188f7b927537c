import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import { Injectable } from '@nestjs/common';
import { DatabaseService } from '../database/database.service.js';
import { Settings } from '../settings/settings.js';
import { readHead } from './catalogue.repository.js';
import { type Cursor, decodeCursor } from './cursor.js';
import { PageCache } from './page-cache.js';
import { readPage } from './read-page.js';

const compress = promisify(gzip);
const INNER_PAGE_MAX_AGE_MS = 60_000;

interface CompressedPage {
  body: Buffer;
  /** `null` on the last page of a sync. */
  nextCursor: Cursor | null;
  builtAtMs: number;
}

@Injectable()
export class CatalogueService {
  private readonly cache = new PageCache<CompressedPage>();

  constructor(
    private readonly database: DatabaseService,
    private readonly settings: Settings,
  ) {}

  /** Returns the gzipped JSON of the page after `since`. */
  async getCompressedPage(since = ''): Promise<Buffer> {
    const requestedCursor = decodeCursor(since);
    const head = await readHead(this.database.db, requestedCursor);
    const cursor = head.isCursorKnown ? requestedCursor : null;
    const key = getCacheKey(cursor);
    const page =
      (await this.findRecentInnerPage(key)) ??
      (await this.cache.getPage(key, head.token, () => this.buildPage(cursor)));
    return page.body;
  }

  /**
   * A page that is not the last may predate recent writes, because the pages
   * after it carry those writes. Only a restore of the database voids it.
   */
  private async findRecentInnerPage(
    key: string,
  ): Promise<CompressedPage | null> {
    const page = await this.cache.peekPage(key);
    if (
      !page?.nextCursor ||
      Date.now() - page.builtAtMs > INNER_PAGE_MAX_AGE_MS
    ) {
      return null;
    }
    const { isCursorKnown } = await readHead(this.database.db, page.nextCursor);
    return isCursorKnown ? page : null;
  }

  private async buildPage(cursor: Cursor | null): Promise<CompressedPage> {
    const page = await this.database.readSnapshot(db =>
      readPage(db, cursor, this.settings.cataloguePageSize),
    );
    return {
      body: await compress(JSON.stringify(page)),
      nextCursor: page.hasMore ? decodeCursor(page.cursor) : null,
      builtAtMs: Date.now(),
    };
  }
}

/** Holds only what decides a page's content, so that more cursors share it. */
function getCacheKey(cursor: Cursor | null): string {
  return JSON.stringify(
    cursor && [
      cursor.lastChange ?? cursor.revision,
      cursor.referenceRevision,
      cursor.zoneDigest,
    ],
  );
}

const MAX_PAGE_COUNT = 128;

interface CacheEntry<Page> {
  /** The token of the newest revision that `page` is known to include. */
  headToken: string;
  hasStarted: boolean;
  page: Promise<Page>;
}

/**
 * Keeps the most recently used pages. Each key has at most one build running
 * and one waiting, and all callers that arrive meanwhile share the waiting one.
 * So no caller gets a page older than its request, and frequent writes cannot
 * multiply the builds.
 */
export class PageCache<Page> {
  private readonly entries = new Map<string, CacheEntry<Page>>();

  /** Returns the newest page under `key`, whatever its head, without a build. */
  peekPage(key: string): Promise<Page> | undefined {
    const entry = this.entries.get(key);
    if (entry) {
      this.markRecentlyUsed(key, entry);
    }
    return entry?.page;
  }

  getPage(
    key: string,
    headToken: string,
    buildPage: () => Promise<Page>,
  ): Promise<Page> {
    const cached = this.entries.get(key);
    const isReusable =
      cached && (!cached.hasStarted || cached.headToken === headToken);
    const entry = isReusable ? cached : this.queueBuild(key, cached, buildPage);
    entry.headToken = headToken;
    this.markRecentlyUsed(key, entry);
    return entry.page;
  }

  private queueBuild(
    key: string,
    previous: CacheEntry<Page> | undefined,
    buildPage: () => Promise<Page>,
  ): CacheEntry<Page> {
    const runBuild = async () => {
      entry.hasStarted = true;
      try {
        return await buildPage();
      } catch (error) {
        this.entries.delete(key);
        throw error;
      }
    };
    const page = Promise.allSettled([previous?.page]).then(runBuild);
    const entry = { headToken: '', hasStarted: false, page };
    return entry;
  }

  /** A Map iterates in insertion order, so its first key is the least recent. */
  private markRecentlyUsed(key: string, entry: CacheEntry<Page>): void {
    this.entries.delete(key);
    this.entries.set(key, entry);
    if (this.entries.size > MAX_PAGE_COUNT) {
      const [leastRecentKey] = this.entries.keys();
      this.entries.delete(leastRecentKey);
    }
  }
}

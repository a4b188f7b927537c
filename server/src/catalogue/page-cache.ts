const MAX_PAGE_COUNT = 128;

/** Keeps the most recently used pages. Concurrent misses share one build. */
export class PageCache {
  private readonly pages = new Map<string, Promise<Buffer>>();

  getPage(key: string, buildPage: () => Promise<Buffer>): Promise<Buffer> {
    const page = this.pages.get(key) ?? this.startBuild(key, buildPage);
    // A Map iterates in insertion order, so the first key is the least recent.
    this.pages.delete(key);
    this.pages.set(key, page);
    if (this.pages.size > MAX_PAGE_COUNT) {
      const [leastRecentKey] = this.pages.keys();
      this.pages.delete(leastRecentKey);
    }
    return page;
  }

  private async startBuild(
    key: string,
    buildPage: () => Promise<Buffer>,
  ): Promise<Buffer> {
    try {
      return await buildPage();
    } catch (error) {
      this.pages.delete(key);
      throw error;
    }
  }
}

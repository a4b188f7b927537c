import type { Catalogue } from '../../src/catalogue/catalogue.dto.js';
import type { Church } from '../../src/churches/churches.dto.js';

/** Follows the sync protocol as a phone does. */
export class CatalogueClient {
  readonly churches = new Map<string, Church>();
  cursor = '';
  /** Compressed bytes of all the bodies received. */
  receivedByteCount = 0;

  constructor(public url: string) {}

  async fetchPage(): Promise<Catalogue> {
    const response = await fetch(`${this.url}/catalogue?since=${this.cursor}`);
    if (!response.ok) {
      throw new Error(`GET /catalogue answered ${response.status}`);
    }
    this.receivedByteCount += Number(
      response.headers.get('content-length') ?? NaN,
    );
    const page = (await response.json()) as Catalogue;
    if (page.isSnapshot) {
      this.churches.clear();
    }
    page.churches.forEach(church => this.churches.set(church.id, church));
    page.removedChurchIds.forEach(id => this.churches.delete(id));
    this.cursor = page.cursor;
    return page;
  }

  /** Fetches until `hasMore` is false and returns the pages. */
  async sync(): Promise<Catalogue[]> {
    const pages = [await this.fetchPage()];
    while (pages.at(-1)?.hasMore) {
      pages.push(await this.fetchPage());
    }
    return pages;
  }
}

export async function createSyncedClient(
  url: string,
): Promise<CatalogueClient> {
  const client = new CatalogueClient(url);
  await client.sync();
  return client;
}

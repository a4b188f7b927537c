import { callApi } from '../api/callApi';
import type { ApiClient } from '../api/client';
import type { Catalogue } from '../api/types';
import { hasValidReferences } from './catalogue';
import { applyPages, type Replica } from './replica';
import type { SyncSession } from './syncSession';

async function fetchPage(
  api: ApiClient,
  since: string | undefined,
): Promise<Catalogue> {
  const page = await callApi(signal =>
    api.GET('/catalogue', { params: { query: { since } }, signal }),
  );
  // A proxy or captive portal can answer 200 with a body of its own.
  if (typeof page?.cursor !== 'string' || !Array.isArray(page.churches)) {
    throw new Error('GET /catalogue returned a body that is not a page');
  }
  if (page.hasMore && page.cursor === since) {
    throw new Error('GET /catalogue returned hasMore with the same cursor');
  }
  return page;
}

/**
 * Returns `session.replica` brought up to date. Pages are applied together
 * after the last one, so screens never show part of a download.
 */
export async function downloadReplica(
  api: ApiClient,
  session: SyncSession,
): Promise<Replica> {
  const { pendingPages } = session;
  let page: Catalogue | undefined = pendingPages[pendingPages.length - 1];
  do {
    page = await fetchPage(api, page?.cursor ?? session.replica?.cursor);
    pendingPages.push(page);
  } while (page.hasMore);

  session.pendingPages = [];
  const replica = applyPages(session.replica, pendingPages);
  if (!hasValidReferences(replica.catalogue)) {
    // Without a cursor, the next sync downloads a snapshot.
    session.replica = null;
    throw new Error('the catalogue refers to a missing grouping');
  }
  return replica;
}

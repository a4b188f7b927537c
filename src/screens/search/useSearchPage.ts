import { useMemo, useState } from 'react';
import {
  RESULT_PAGE_SIZE,
  searchChurches,
  type SearchPage,
  type SearchRequest,
} from '../../search/searchChurches';

/** `loadMore` extends the page by `RESULT_PAGE_SIZE` results. */
export function useSearchPage({
  catalogue,
  orderedChurches,
  query,
  filters,
  now,
}: Omit<SearchRequest, 'limit'>): { page: SearchPage; loadMore(): void } {
  const [limit, setLimit] = useState(RESULT_PAGE_SIZE);
  const page = useMemo(
    () =>
      searchChurches({
        catalogue,
        orderedChurches,
        query,
        filters,
        now,
        limit,
      }),
    [catalogue, orderedChurches, query, filters, now, limit],
  );

  function loadMore(): void {
    if (page.hasMore) {
      setLimit(limit + RESULT_PAGE_SIZE);
    }
  }

  return { page, loadMore };
}

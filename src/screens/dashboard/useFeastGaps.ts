import type { Schemas } from '../../api/types';
import { useServices } from '../../platform/services';
import { getBeirutDate } from '../../schedule/beirutTime';
import { useStaffQuery } from '../../staff/useStaffQuery';
import { useNow } from '../../time/nowStore';

/** A feast of the next three weeks, and the churches that have no special times for it. */
export type FeastGap = Schemas['FeastGap'];

/** Denominations keep different feasts on one date, and one feast on different dates. */
export function getFeastGapKey({ date, feast }: FeastGap): string {
  return `${date} ${feast}`;
}

/** The gaps are only advice, so a failed request yields none. */
export function useFeastGaps(): FeastGap[] {
  const { api } = useServices();
  const from = getBeirutDate(useNow());
  const query = useStaffQuery(['feastGaps', from], signal =>
    api.GET('/staff/feast-gaps', { params: { query: { from } }, signal }),
  );
  return query.data ?? [];
}

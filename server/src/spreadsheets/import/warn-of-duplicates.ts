import Flatbush from 'flatbush';
import {
  CANDIDATE_MARGIN_DEGREES,
  selectDuplicates,
} from '../../dashboard/duplicates.js';
import type { ChurchRow } from '../../database/schema/index.js';
import type { ChurchPlan } from './plan-church.js';
import type { Sheet, SheetRow } from './sheet.js';

const MAX_NEIGHBOUR_COUNT = 20;

/** Applies the Church Form's duplicate warning to each new church. */
export function warnOfDuplicates(
  sheet: Sheet,
  plans: (ChurchPlan & { row: SheetRow })[],
  storedChurches: ChurchRow[],
): void {
  if (storedChurches.length === 0) {
    return;
  }
  const index = new Flatbush(storedChurches.length);
  storedChurches.forEach(({ lat, lon }) => index.add(lon, lat));
  index.finish();
  for (const { fields, row } of plans.filter(
    plan => plan.action === 'create',
  )) {
    const neighbours = index
      .neighbors(
        fields.lon,
        fields.lat,
        MAX_NEIGHBOUR_COUNT,
        CANDIDATE_MARGIN_DEGREES,
      )
      .map(churchIndex => storedChurches[churchIndex]);
    const [duplicate] = selectDuplicates(fields, neighbours);
    if (duplicate) {
      sheet.addWarning(
        'possible_duplicate',
        row,
        fields.nameEn ? 'nameEn' : 'nameAr',
        duplicate.nameEn ?? duplicate.nameAr,
      );
    }
  }
}

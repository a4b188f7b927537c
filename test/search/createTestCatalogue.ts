import { buildChurch, type ChurchInput } from '../../dev/fake-server/builders';
import { createFakeCatalogue } from '../../dev/fake-server/createFakeCatalogue';
import type { Grouping } from '../../src/api/types';
import { indexById, type LocalCatalogue } from '../../src/catalogue/catalogue';

const { groupings, denominations } = createFakeCatalogue({ churches: [] });
const unassignedGrouping: Grouping = {
  ...groupings[0],
  id: 'unassigned',
  nameEn: 'Unassigned',
  isUnassigned: true,
};

/** Has the fake server's groupings and a Maronite one with the id `unassigned`. */
export function createTestCatalogue(churches: ChurchInput[]): LocalCatalogue {
  return {
    churches: indexById(churches.map(buildChurch)),
    groupings: indexById([...groupings, unassignedGrouping]),
    denominations: indexById(denominations),
  };
}

import type { ChurchInput } from '../../dev/fake-server/builders';
import { createFakeCatalogue } from '../../dev/fake-server/createFakeCatalogue';
import type { LocalCatalogue } from '../../src/catalogue/catalogue';
import { applyPages } from '../../src/catalogue/replica';

export function buildCatalogue(churches: ChurchInput[]): LocalCatalogue {
  const snapshot = createFakeCatalogue({ churches }).getChanges(null);
  return applyPages(null, [snapshot]).catalogue;
}

import { createSyncFixture } from '../catalogue/createSyncFixture';
import { useCatalogueStore } from '../../src/catalogue/catalogueStore';
import { syncCatalogue } from '../../src/catalogue/syncCatalogue';
import { findInChurchIndex } from '../../src/search/matchChurches';
import { getCatalogueIndex } from '../../src/search/searchChurches';

const CHURCH = { id: 'church', nameEn: 'Saint Maron' };

function findIds(query: string): string[] | undefined {
  const { catalogue } = useCatalogueStore.getState();
  const matches =
    catalogue && findInChurchIndex(getCatalogueIndex(catalogue), query);
  return matches?.map(({ id }) => id);
}

/** Searches once first, so that an index with the church exists. */
async function unpublishChurch() {
  const fixture = createSyncFixture([CHURCH]);
  await syncCatalogue(fixture.services);
  findIds('maron');
  fixture.server.catalogue.removeChurch(CHURCH.id);
  await syncCatalogue(fixture.services);
  return fixture;
}

test('an unpublished church is gone from Search', async () => {
  await unpublishChurch();
  expect(findIds('maron')).toEqual([]);
});

test('a republished church is back in Search', async () => {
  const { server, services } = await unpublishChurch();
  server.catalogue.putChurch(CHURCH);
  await syncCatalogue(services);
  expect(findIds('maron')).toEqual([CHURCH.id]);
});

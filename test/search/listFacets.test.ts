import { listFacets } from '../../src/search/listFacets';
import { createTestCatalogue } from './createTestCatalogue';

describe('listFacets', () => {
  const facets = listFacets(
    createTestCatalogue([{ id: 'a' }, { id: 'b', groupingId: 'unassigned' }]),
    'en',
  );

  it('lists neither empty nor unassigned groupings', () => {
    expect(facets.groupings).toMatchObject([
      { grouping: { id: 'jounieh' }, churchCount: 1 },
    ]);
  });

  it('counts unassigned churches in their denomination', () => {
    expect(facets.denominations).toMatchObject([
      { denomination: { id: 'maronite' }, churchCount: 2 },
    ]);
  });
});

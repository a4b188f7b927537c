import { buildChurch } from '../../dev/fake-server/builders';
import { createFakeCatalogue } from '../../dev/fake-server/createFakeCatalogue';
import { matchChurches } from '../../src/search/matchChurches';

const { groupings } = createFakeCatalogue({ churches: [] });

describe('matchChurches', () => {
  const churches = [
    buildChurch({ id: 'Saint Rita' }),
    buildChurch({ id: 'Saint Elias' }),
  ];

  it('keeps the matching churches', () => {
    expect(matchChurches(churches, groupings, 'ريتا')).toEqual([churches[0]]);
  });

  it('keeps every church for a blank query', () => {
    expect(matchChurches(churches, groupings, ' ')).toEqual(churches);
  });
});

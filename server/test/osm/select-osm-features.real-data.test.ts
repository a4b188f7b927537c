import { describe, expect, it } from 'vitest';
import { selectOsmFeatures } from '../../src/osm/select-osm-features.js';
import { getRealDataPath } from '../routing/support/real-data.js';

const { ways, relations } = await selectOsmFeatures(
  getRealDataPath('monaco.osm.pbf'),
  {
    way: tags => tags.junction === 'roundabout',
    relation: tags => tags.type === 'restriction',
  },
);

describe('selectOsmFeatures', () => {
  it('gives each selected way its points in order', () => {
    expect(ways).toHaveLength(48);
    expect(ways.map(way => way.points.map(point => point.id))).toEqual(
      ways.map(way => way.nodeIds),
    );
  });

  it('gives a relation its member ways, although they are not selected', () => {
    expect(relations[0].memberWays.map(way => way.role).sort()).toEqual([
      'from',
      'to',
    ]);
  });
});

import { describe, expect, it } from 'vitest';
import {
  listOsmChurches,
  type OsmChurch,
} from '../../src/church-import/osm-churches.js';
import type { OsmTags } from '../../src/osm/osm.types.js';
import {
  CHURCH_POSITION,
  CHURCH_TAGS,
  createBoundary,
  createNode,
  createRelation,
  createSquareWay,
  listChurches,
} from './osm-fixtures.js';

const DAMASCUS = { lat: 33.51, lon: 36.29 };
const CENTRE = {
  lat: expect.closeTo(CHURCH_POSITION.lat, 6),
  lon: expect.closeTo(CHURCH_POSITION.lon, 6),
};

function readChurch(tags: OsmTags): OsmChurch | undefined {
  return listChurches({ nodes: [createNode(1, tags)] }).churches[0];
}

describe('geometry', () => {
  it('places a way at its centre', () => {
    const { churches } = listChurches({
      ways: [createSquareWay(7, CHURCH_TAGS, CHURCH_POSITION, 0.0002)],
    });

    expect(churches).toMatchObject([{ sourceKey: 'osm:way/7', ...CENTRE }]);
  });

  it('places a relation at the centre of its ways', () => {
    const outline = createSquareWay(7, {}, CHURCH_POSITION, 0.0002);

    const { churches } = listChurches({
      relations: [createRelation(8, CHURCH_TAGS, outline)],
    });

    expect(churches).toMatchObject([
      { sourceKey: 'osm:relation/8', ...CENTRE },
    ]);
  });

  it('skips a way whose nodes the extract clipped away', () => {
    const way = {
      ...createSquareWay(7, CHURCH_TAGS, CHURCH_POSITION, 0.0002),
      points: [],
    };

    expect(listChurches({ ways: [way] })).toMatchObject({
      churches: [],
      skippedCounts: { noGeometry: 1 },
    });
  });
});

describe('the border', () => {
  const nodes = [createNode(1), createNode(2, {}, DAMASCUS)];
  const expected = {
    churches: [{ sourceKey: 'osm:node/1' }],
    skippedCounts: { outsideLebanon: 1 },
  };

  it('excludes a church inside the bounding box but outside the country', () => {
    expect(listChurches({ nodes })).toMatchObject(expected);
  });

  it('is taken from the districts when the extract has no country boundary', () => {
    const relations = [createBoundary({ name: 'Zahle', admin_level: '4' })];

    expect(listOsmChurches({ nodes, ways: [], relations })).toMatchObject(
      expected,
    );
  });

  it('includes a church just off the western coastline', () => {
    const node = createNode(1, {}, { lat: 33.5, lon: 35.1995 });

    expect(listChurches({ nodes: [node] }).churches).toHaveLength(1);
  });

  it('is required for a church inside the bounding box', () => {
    expect(() => listOsmChurches({ nodes, ways: [], relations: [] })).toThrow(
      'no boundary of Lebanon',
    );
  });
});

describe('selection', () => {
  it.each<OsmTags>([
    { amenity: 'monastery', religion: undefined },
    { religion: undefined, building: 'chapel' },
    { ruins: 'no' },
  ])('includes %o', tags => {
    expect(readChurch(tags)).toBeDefined();
  });

  it.each<OsmTags>([
    { religion: 'muslim' },
    { religion: undefined },
    { amenity: 'school' },
    { historic: 'ruins' },
    { building: 'ruins' },
    { ruins: 'yes' },
    { disused: 'yes' },
    { name: ' ' },
  ])('excludes %o', tags => {
    expect(readChurch(tags)).toBeUndefined();
  });
});

describe('tags', () => {
  it('sorts names by script', () => {
    expect(
      readChurch({ name: 'كنيسة القديسة ريتا', 'name:fr': 'Sainte-Rita' }),
    ).toMatchObject({ nameEn: 'Sainte-Rita', nameAr: 'كنيسة القديسة ريتا' });
  });

  it.each([
    ['maronite', 'maronite'],
    ['Greek Catholic', 'melkite'],
    ['catholic', null],
    ['orthodox', null],
  ])('reads the denomination %s as %s', (denomination, expected) => {
    expect(readChurch({ denomination })?.denominationCode).toBe(expected);
  });

  it('keeps the first valid contact of each kind', () => {
    const church = readChurch({
      phone: '12; 01 000 012',
      'contact:email': 'parish@example.org',
      website: 'example.org',
    });

    expect(church).toMatchObject({
      phone: '+9611000012',
      email: 'parish@example.org',
      website: 'https://example.org',
    });
  });

  it('drops invalid contacts', () => {
    const church = readChurch({
      phone: 'ask',
      email: 'none',
      website: 'ftp://example.org',
    });

    expect(church).toMatchObject({ phone: null, email: null, website: null });
  });
});

import { describe, expect, it } from 'vitest';
import {
  type AdministrativeBoundary,
  selectDistrictBoundaries,
} from '../../src/places/district-boundaries.js';
import {
  type SettlementNode,
  toSettlements,
} from '../../src/places/settlements.js';

const NEAR_ZAHLE = { lat: 33.9, lon: 35.85 };

function createBoundary(
  name: string,
  level: string,
  south: number,
  west: number,
): AdministrativeBoundary {
  const [north, east] = [south + 0.1, west + 0.1];
  const corners = [
    [south, west],
    [north, west],
    [north, east],
    [south, east],
    [south, west],
  ];
  return {
    tags: { name, admin_level: level },
    memberWays: [{ points: corners.map(([lat, lon]) => ({ lat, lon })) }],
  };
}

function createNode(
  tags: SettlementNode['tags'],
  position = NEAR_ZAHLE,
): SettlementNode {
  return { ...position, tags };
}

describe('selectDistrictBoundaries', () => {
  it('ignores a governorate that has the name of a district', () => {
    const boundaries = selectDistrictBoundaries([
      createBoundary('Nabatieh', '4', 33, 35),
      createBoundary('قضاء زحلة', '5', 33, 35),
      createBoundary('Kesrouan District', '5', 34, 35),
    ]);

    expect(boundaries.map(({ district }) => district.name)).toEqual([
      'Zahle',
      'Keserwan',
    ]);
  });
});

describe('toSettlements', () => {
  it('takes the district from the boundary around the node', () => {
    const boundaries = selectDistrictBoundaries([
      createBoundary('Matn', '4', 33.85, 35.8),
    ]);

    expect(
      toSettlements([createNode({ name: 'Hazerta' })], boundaries),
    ).toMatchObject([{ district: 'Matn', region: 'Mount Lebanon' }]);
  });

  it('takes the district of the nearest town when the extract has no boundary', () => {
    expect(toSettlements([createNode({ name: 'Hazerta' })], [])).toMatchObject([
      { district: 'Zahle' },
    ]);
  });

  it('leaves out a node beyond the boundary of the nearest district', () => {
    const boundaries = selectDistrictBoundaries([
      createBoundary('Zahle', '4', 33.7, 35.9),
    ]);

    expect(
      toSettlements([createNode({ name: 'Hazerta' })], boundaries),
    ).toEqual([]);
  });

  it('leaves out a built-in town in another spelling', () => {
    expect(
      toSettlements(
        [createNode({ name: 'Zahlé' }, { lat: 33.85, lon: 35.9 })],
        [],
      ),
    ).toEqual([]);
  });

  it('leaves out a node without a name', () => {
    expect(toSettlements([createNode({ place: 'village' })], [])).toEqual([]);
  });

  it('repeats the only name in both languages', () => {
    expect(toSettlements([createNode({ name: 'حزرتا' })], [])).toMatchObject([
      { name: 'حزرتا', nameAr: 'حزرتا' },
    ]);
  });

  it('removes the district from a name that also occurs without it', () => {
    const node = createNode({ 'name:en': 'Hazerta Zahle', 'name:ar': 'حزرتا' });

    expect(toSettlements([node], [])).toMatchObject([{ name: 'Hazerta' }]);
  });

  it('keeps a district that is part of the name', () => {
    expect(
      toSettlements([createNode({ name: 'Mazraat Zahle' })], []),
    ).toMatchObject([{ name: 'Mazraat Zahle' }]);
  });

  it('keeps only the aliases that are different names', () => {
    const node = createNode({
      name: 'Hazerta',
      alt_name: 'Hazirta;Haouch Qaissar',
    });

    expect(toSettlements([node], [])).toMatchObject([
      { aliases: ['Haouch Qaissar'] },
    ]);
  });
});

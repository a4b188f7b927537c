import type { DistrictName } from '../districts.ts';
import type { PlaceKind } from '../place.ts';

/**
 * Positions: © OpenStreetMap contributors (ODbL), GeoNames and OCHA/CAS (CC BY).
 * List an alias only for a different name; the matcher derives other spellings.
 */
type TownRow = [
  kind: Extract<PlaceKind, 'city' | 'town' | 'quarter'>,
  name: string,
  nameAr: string,
  lat: number,
  lon: number,
  ...aliases: string[],
];

export type TownsByDistrict = Partial<Record<DistrictName, TownRow[]>>;

import type { Coordinates } from '../geo/index.ts';
import type { District } from './districts.ts';

/**
 * `city` marks the main towns. `village` is any settlement that comes from the
 * map extract and is absent from the built-in list.
 */
export const PLACE_KINDS = [
  'district',
  'city',
  'town',
  'quarter',
  'village',
] as const;
export type PlaceKind = (typeof PLACE_KINDS)[number];

/** A name that is unknown in one script repeats the other. */
export interface Place extends Coordinates {
  kind: PlaceKind;
  name: string;
  nameAr: string;
  aliases: string[];
  district: string;
  districtAr: string;
  /** The governorate. */
  region: string;
  regionAr: string;
}

type PlaceFields = Pick<
  Place,
  'kind' | 'name' | 'nameAr' | 'aliases' | 'lat' | 'lon'
>;

export function createPlace(fields: PlaceFields, district: District): Place {
  return {
    kind: fields.kind,
    name: fields.name,
    nameAr: fields.nameAr,
    aliases: fields.aliases,
    lat: fields.lat,
    lon: fields.lon,
    district: district.name,
    districtAr: district.nameAr,
    region: district.region,
    regionAr: district.regionAr,
  };
}

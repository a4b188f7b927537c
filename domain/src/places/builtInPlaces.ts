import { DISTRICTS } from './districts.ts';
import { createPlace, type Place } from './place.ts';
import { BEIRUT_TOWNS } from './towns/beirut.ts';
import { BEQAA_TOWNS } from './towns/beqaa.ts';
import { MOUNT_LEBANON_TOWNS } from './towns/mountLebanon.ts';
import { NORTH_TOWNS } from './towns/north.ts';
import { SOUTH_TOWNS } from './towns/south.ts';

function createBuiltInPlaces(): Place[] {
  const townsByDistrict = {
    ...BEIRUT_TOWNS,
    ...MOUNT_LEBANON_TOWNS,
    ...NORTH_TOWNS,
    ...BEQAA_TOWNS,
    ...SOUTH_TOWNS,
  };
  return DISTRICTS.flatMap(district => [
    createPlace({ ...district, kind: 'district', aliases: [] }, district),
    ...(townsByDistrict[district.name] ?? []).map(
      ([kind, name, nameAr, lat, lon, ...aliases]) =>
        createPlace({ kind, name, nameAr, lat, lon, aliases }, district),
    ),
  ]);
}

let builtInPlaces: Place[] | undefined;

/** Returns the project's own districts and towns; the same array on each call. */
export function getBuiltInPlaces(): Place[] {
  builtInPlaces ??= createBuiltInPlaces();
  return builtInPlaces;
}

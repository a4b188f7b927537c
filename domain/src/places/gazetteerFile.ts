import { getBuiltInPlaces } from './builtInPlaces.ts';
import { DISTRICTS } from './districts.ts';
import { createPlace, type Place } from './place.ts';

const FIELD_SEPARATOR = '|';
/** Four decimals are about 10 m. */
const COORDINATE_DECIMALS = 4;

/**
 * The generated `gazetteer.json`. It ships in the app's bundle, so each
 * settlement is one line: `districtIndex|lat|lon|name|nameAr|alias|alias…`.
 */
interface GazetteerFile {
  settlements: string[];
}

function encodeSettlement(place: Place): string {
  const names = [
    place.name,
    place.nameAr === place.name ? '' : place.nameAr,
    ...place.aliases,
  ];
  return [
    DISTRICTS.findIndex(({ name }) => name === place.district),
    Number(place.lat.toFixed(COORDINATE_DECIMALS)),
    Number(place.lon.toFixed(COORDINATE_DECIMALS)),
    ...names.map(name => name.replaceAll(FIELD_SEPARATOR, ' ')),
  ].join(FIELD_SEPARATOR);
}

function decodeSettlement(line: string): Place {
  const fields = line.split(FIELD_SEPARATOR);
  return createPlace(
    {
      kind: 'village',
      lat: Number(fields[1]),
      lon: Number(fields[2]),
      name: fields[3],
      nameAr: fields[4] || fields[3],
      aliases: fields.slice(5),
    },
    DISTRICTS[Number(fields[0])],
  );
}

/** `settlements` must exclude the built-in places, which decoding adds. */
export function encodeGazetteer(settlements: Place[]): GazetteerFile {
  return { settlements: settlements.map(encodeSettlement) };
}

/** Returns the built-in places followed by the file's settlements. */
export function decodeGazetteer(file: GazetteerFile): Place[] {
  return getBuiltInPlaces().concat(file.settlements.map(decodeSettlement));
}

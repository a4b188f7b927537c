import {
  type ChurchNames,
  containsArabic,
  isValidEmail,
  isValidWebsite,
  MAX_LENGTHS,
  normalizeWebsite,
} from '@naqous/domain';
import type { OsmTags } from '../osm/osm.types.js';
import type { DenominationCode } from '../seed/denominations.js';
import { normalizePhone } from '../validation/phone.js';

export interface ChurchContacts {
  phone: string | null;
  whatsapp: string | null;
  email: string | null;
  website: string | null;
}

const CHURCH_BUILDINGS = ['church', 'cathedral', 'chapel', 'monastery'];

/** Omits `catholic`, `orthodox` and `armenian`: each names several denominations. */
const DENOMINATION_TAG_VALUES: [DenominationCode, string[]][] = [
  ['maronite', ['maronite', 'maronite_catholic']],
  ['greek-orthodox', ['greek_orthodox', 'antiochian_orthodox']],
  [
    'melkite',
    ['melkite', 'greek_catholic', 'melkite_catholic', 'melkite_greek_catholic'],
  ],
  ['armenian-orthodox', ['armenian_apostolic', 'armenian_orthodox']],
  ['armenian-catholic', ['armenian_catholic']],
  ['syriac-orthodox', ['syriac_orthodox']],
  ['syriac-catholic', ['syriac_catholic']],
  ['chaldean', ['chaldean', 'chaldean_catholic']],
  ['assyrian', ['assyrian']],
  ['latin', ['latin', 'roman_catholic']],
  [
    'evangelical',
    ['evangelical', 'protestant', 'anglican', 'baptist', 'presbyterian'],
  ],
  ['coptic-orthodox', ['coptic_orthodox']],
];

export function isChurch({
  amenity,
  religion,
  building = '',
}: OsmTags): boolean {
  if (amenity !== 'place_of_worship' && amenity !== 'monastery') {
    return false;
  }
  return religion
    ? religion === 'christian'
    : amenity === 'monastery' || CHURCH_BUILDINGS.includes(building);
}

export function isRuin(tags: OsmTags): boolean {
  return (
    tags.historic === 'ruins' ||
    tags.historic === 'archaeological_site' ||
    tags.building === 'ruins' ||
    [tags.ruins, tags.abandoned, tags.disused].some(
      value => value && value !== 'no',
    )
  );
}

export function getDenominationCode(tags: OsmTags): DenominationCode | null {
  const value = (tags.denomination ?? '')
    .trim()
    .toLowerCase()
    .replace(/[ -]/g, '_');
  return (
    DENOMINATION_TAG_VALUES.find(([, values]) => values.includes(value))?.[0] ??
    null
  );
}

function cleanText(text: string, maxLength: number): string {
  return text
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .slice(0, maxLength);
}

/** Sorts the names by script, since `name` is in either and `name:*` is often wrong. */
export function getNames(tags: OsmTags): ChurchNames {
  const names = [tags['name:en'], tags['name:ar'], tags.name, tags['name:fr']]
    .map(name => cleanText(name ?? '', MAX_LENGTHS.name))
    .filter(name => name !== '');
  return {
    nameEn: names.find(name => !containsArabic(name)) ?? null,
    nameAr: names.find(containsArabic) ?? null,
  };
}

export function getAddressText(tags: OsmTags): string {
  return cleanText(
    `${tags['addr:housenumber'] ?? ''} ${tags['addr:street'] ?? ''}`,
    MAX_LENGTHS.address,
  );
}

/** Returns the semicolon-separated values of `key` and `contact:key`. */
function listContactValues(tags: OsmTags, key: keyof ChurchContacts): string[] {
  return [tags[key], tags[`contact:${key}`]].flatMap(
    value => value?.split(';').map(part => part.trim()) ?? [],
  );
}

/** Keeps the first valid value of each kind. */
export function getContacts(tags: OsmTags): ChurchContacts {
  const findPhone = (key: 'phone' | 'whatsapp') =>
    listContactValues(tags, key)
      .map(normalizePhone)
      .find(phone => phone !== null) ?? null;
  return {
    phone: findPhone('phone'),
    whatsapp: findPhone('whatsapp'),
    email: listContactValues(tags, 'email').find(isValidEmail) ?? null,
    website:
      listContactValues(tags, 'website')
        .map(normalizeWebsite)
        .find(isValidWebsite) ?? null,
  };
}

export { getBuiltInPlaces } from './builtInPlaces.ts';
export { DISTRICTS, type District } from './districts.ts';
export { findNearestTown } from './findNearestTown.ts';
export { decodeGazetteer, encodeGazetteer } from './gazetteerFile.ts';
export {
  createPlace,
  PLACE_KINDS,
  type Place,
  type PlaceKind,
} from './place.ts';
export { findExactPlace, getPlaceIndex, searchPlaces } from './searchPlaces.ts';

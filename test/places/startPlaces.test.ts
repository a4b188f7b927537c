import { getBuiltInPlaces, getPlaceIndex } from '@naqous/domain';
import { createStorage } from '../../dev/stand-ins/storage';
import { startPlaces } from '../../src/places/startPlaces';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the gazetteer is indexed without a query', () => {
  const places = getBuiltInPlaces();
  startPlaces({ places, storage: createStorage() });
  jest.runAllTimers();
  const isComplete = getPlaceIndex(places).indexBatch(0);
  expect(isComplete).toBe(true);
});

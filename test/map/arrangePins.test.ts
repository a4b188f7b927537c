import { arrangePins } from '../../src/map/arrangePins';

function createPin(id: string, lat: number) {
  return { id, lat, lon: 35.6, accessibilityLabel: id, isApproximate: false };
}

it('leaves a single pin on its position', () => {
  expect(arrangePins([createPin('a', 34)])[0].offset).toEqual({ x: 0, y: 0 });
});

it('gives each coincident pin its own offset', () => {
  const pins = [...'abcdefghij'].map(id => createPin(id, 34));
  const offsets = arrangePins(pins).map(
    ({ offset }) => `${offset.x},${offset.y}`,
  );
  expect(new Set(offsets).size).toBe(10);
});

it('does not depend on the order of the pins', () => {
  const pins = [createPin('a', 34), createPin('b', 34)];
  expect(arrangePins([...pins].reverse())).toEqual(arrangePins(pins));
});

it('draws southern pins over northern ones', () => {
  const arrangedPins = arrangePins([
    createPin('south', 33.5),
    createPin('north', 34),
  ]);
  expect(arrangedPins.map(({ pin }) => pin.id)).toEqual(['north', 'south']);
});

import { getSky, SKIES } from '../../src/theme/sky';

function getLuminance(color: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const value = parseInt(color.slice(index, index + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(first: string, second: string): number {
  const luminances = [getLuminance(first), getLuminance(second)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each(Object.entries(SKIES))('the %s sky', (_, sky) => {
  test.each([
    ['text', 'top'],
    ['text', 'middle'],
    ['text', 'horizon'],
    ['text', 'farRidge'],
    ['groundText', 'ground'],
    ['groundTextSecondary', 'ground'],
  ] as const)('has %s on %s at 4.5:1 or more', (text, background) => {
    expect(getContrast(sky[text], sky[background])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each([
  ['2027-01-17T06:30:00+02:00', 'dawn'],
  ['2027-01-17T12:00:00+02:00', 'day'],
  ['2027-01-17T17:00:00+02:00', 'dusk'],
  ['2027-06-12T17:00:00+03:00', 'day'],
  ['2027-06-12T20:00:00+03:00', 'dusk'],
  ['2027-06-13T01:00:00+03:00', 'night'],
  ['2027-06-13T04:00:00+03:00', 'night'],
] as const)('%s has the %s sky', (instant, name) => {
  expect(getSky(new Date(instant), false)).toBe(SKIES[name]);
});

test('the dark theme has a dark sky at noon', () => {
  expect(getSky(new Date('2027-06-12T12:00:00+03:00'), true).isDark).toBe(true);
});

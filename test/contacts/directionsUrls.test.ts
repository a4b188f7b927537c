import { createLinks } from '../../dev/stand-ins/handOffs';
import { listDirectionsUrls } from '../../src/contacts/directionsUrls';
import { openFirstUrl } from '../../src/contacts/openFirstUrl';

const POSITION = { lat: 33.97, lon: 35.62 };

test("Android's URL carries the name as text only", () => {
  expect(listDirectionsUrls(POSITION, 'Peter & Paul (old)', 'android')[0]).toBe(
    'geo:33.97,35.62?q=33.97,35.62(Peter%20%26%20Paul%20old)',
  );
});

test('an iPhone without Google Maps opens Apple Maps', async () => {
  const links = createLinks();
  links.unsupportedPrefixes = ['comgooglemaps:'];
  await openFirstUrl(links, listDirectionsUrls(POSITION, 'Church', 'ios'));
  expect(links.openedUrls).toEqual(['maps://?daddr=33.97,35.62&dirflg=d']);
});

test('openFirstUrl resolves to false when no app handles a URL', async () => {
  const links = createLinks();
  links.unsupportedPrefixes = ['geo:', 'https:'];
  const urls = listDirectionsUrls(POSITION, 'Church', 'android');
  expect(await openFirstUrl(links, urls)).toBe(false);
});

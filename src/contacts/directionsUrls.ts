import type { Coordinates } from '@naqous/domain';
import type { PlatformOSType } from 'react-native';

/** Parentheses delimit the label of a `geo:` URL, and `encodeURIComponent` keeps them. */
function encodeLabel(label: string): string {
  return encodeURIComponent(label.replace(/[()]/g, ''));
}

/**
 * Returns URLs to try in order: the platform's map app, then a web page for a
 * phone without one. None contains the user's position.
 */
export function listDirectionsUrls(
  { lat, lon }: Coordinates,
  label: string,
  platform: PlatformOSType,
): string[] {
  const position = `${lat},${lon}`;
  const webUrl = `https://www.google.com/maps/dir/?api=1&destination=${position}`;
  switch (platform) {
    case 'ios':
      // A user who has installed Google Maps presumably prefers it.
      return [
        `comgooglemaps://?daddr=${position}&directionsmode=driving`,
        `maps://?daddr=${position}&dirflg=d`,
        webUrl,
      ];
    case 'android':
      return [`geo:${position}?q=${position}(${encodeLabel(label)})`, webUrl];
    default:
      return [webUrl];
  }
}

/** A link that opens a map on any recipient's phone. */
export function createMapUrl({ lat, lon }: Coordinates): string {
  return `https://www.google.com/maps/search/?api=1&query=${lat},${lon}`;
}

import type { LinkService } from '../platform/device';

/** Opens the first of `urls` that an app handles; resolves to false if none does. */
export async function openFirstUrl(
  links: LinkService,
  urls: readonly string[],
): Promise<boolean> {
  for (const url of urls) {
    try {
      await links.openUrl(url);
      return true;
    } catch {
      // No installed app handles this URL.
    }
  }
  return false;
}

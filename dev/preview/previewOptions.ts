import type { LaunchOptions } from '../simulator/launchOptions';

/** Travels as JSON, so `routes` can hold fixed replies but no functions. */
export interface PreviewOptions extends LaunchOptions {
  /** `real` also defaults `routing` to `api` and `now` to the system clock. */
  server?: 'fake' | 'real';
}

/** The options go in the fragment, which has no length limit at the server. */
export function formatAppPath(options: PreviewOptions): string {
  const parameters = new URLSearchParams({ options: JSON.stringify(options) });
  return `/app.html#${parameters}`;
}

export function parsePreviewOptions(urlFragment: string): PreviewOptions {
  const json = new URLSearchParams(urlFragment.slice(1)).get('options');
  const options: PreviewOptions = JSON.parse(json ?? '{}');
  return options.server === 'real'
    ? { routing: 'api', now: null, ...options }
    : options;
}

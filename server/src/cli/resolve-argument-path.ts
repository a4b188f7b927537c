import { resolve } from 'node:path';

/** Resolves against the caller's directory, which `npm --prefix` leaves. */
export function resolveArgumentPath(path: string): string {
  return resolve(process.env.INIT_CWD ?? process.cwd(), path);
}

import { z } from 'zod';

const revisionSchema = z.int().min(0);

const cursorSchema = z.object({
  /** The newest revision when the cursor was issued, with its token. */
  revision: revisionSchema,
  token: z.guid(),
  /** The revision of the denominations and groupings that the client holds. */
  referenceRevision: revisionSchema,
  /** Identifies the time zone rules that the client holds. */
  zoneDigest: z.string().max(64),
  /** The last change sent; `null` when the client has all up to `revision`. */
  lastChange: z
    .object({ revision: revisionSchema, churchId: z.guid() })
    .nullable(),
});

export type Cursor = z.infer<typeof cursorSchema>;
export type ChurchChange = NonNullable<Cursor['lastChange']>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns `null` for text that is not a cursor. */
export function decodeCursor(text: string): Cursor | null {
  try {
    return cursorSchema.parse(
      JSON.parse(Buffer.from(text, 'base64url').toString()),
    );
  } catch {
    return null;
  }
}

import { readFile } from 'node:fs/promises';
import type { PositionAccuracy } from '@naqous/domain';
import { parse } from 'csv-parse/sync';
import { z } from 'zod';
import { STARTER_DENOMINATIONS } from './denominations.js';
import { STARTER_GROUPINGS } from './groupings.js';

const STARTER_FILE_URL = new URL(
  '../../data/starter-churches.csv',
  import.meta.url,
);

const textSchema = z.string().min(1);
const coordinateSchema = textSchema.transform(Number).pipe(z.number());

/** The columns are explained in docs/data-sources.md. */
const rowSchema = z.object({
  slug: z.string().regex(/^[a-z-]+$/),
  denominationCode: z.enum(STARTER_DENOMINATIONS.map(({ code }) => code)),
  groupingCode: z.enum(['', ...STARTER_GROUPINGS.map(({ code }) => code)]),
  nameEn: textSchema,
  nameAr: textSchema,
  town: textSchema,
  townAr: textSchema,
  lat: coordinateSchema,
  lon: coordinateSchema,
  positionSource: z.enum(['openstreetmap', 'geonames', 'town']),
  sourceUrl: z.httpUrl(),
  groupingBasis: z.enum(['stated', 'territory', 'denomination']),
  groupingSourceUrl: z.httpUrl().or(z.literal('')),
});

export interface StarterChurch extends z.infer<typeof rowSchema> {
  sourceKey: string;
  positionAccuracy: PositionAccuracy;
}

export async function readStarterChurches(): Promise<StarterChurch[]> {
  const records = parse(await readFile(STARTER_FILE_URL), { columns: true });
  return z
    .array(rowSchema)
    .parse(records)
    .map(row => ({
      ...row,
      sourceKey: `starter:${row.slug}`,
      positionAccuracy: row.positionSource === 'town' ? 'approximate' : 'exact',
      // The file keeps Arabic paths readable; `href` percent-encodes them.
      sourceUrl: new URL(row.sourceUrl).href,
    }));
}

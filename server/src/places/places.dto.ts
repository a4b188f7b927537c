import { z } from 'zod';

const MAX_QUERY_LENGTH = 200;

export const placesQuerySchema = z.object({
  q: z.string().max(MAX_QUERY_LENGTH),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

export const placeSchema = z
  .object({
    name: z.string(),
    nameAr: z.string(),
    district: z.string(),
    districtAr: z.string(),
    region: z.string(),
    regionAr: z.string(),
    lat: z.number(),
    lon: z.number(),
  })
  .meta({ id: 'Place' });
export type PlaceResponse = z.infer<typeof placeSchema>;

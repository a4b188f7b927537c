import { z } from 'zod';

const MAX_DESTINATION_COUNT = 10;

export const positionSchema = z
  .object({
    lat: z.number().min(-90).max(90),
    lon: z.number().min(-180).max(180),
  })
  .meta({ id: 'Position' });

export const routesRequestSchema = z
  .object({
    origin: positionSchema,
    destinations: z.array(positionSchema).min(1).max(MAX_DESTINATION_COUNT),
  })
  .meta({ id: 'RoutesRequest' });

const routeSchema = z
  .object({
    distanceM: z.int(),
    durationS: z.int(),
    trafficSource: z.enum(['live', 'typical']),
  })
  .meta({ id: 'Route' });

export const routesResponseSchema = z
  .object({
    routes: z
      .array(routeSchema.nullable())
      .describe(
        'One per destination; null if either end is too far from a road',
      ),
  })
  .meta({ id: 'RoutesResponse' });

export type RoutesRequest = z.infer<typeof routesRequestSchema>;
export type RoutesResponse = z.infer<typeof routesResponseSchema>;

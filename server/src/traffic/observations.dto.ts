import { z } from 'zod';
import { positionSchema } from '../routing/routes.dto.js';

const MAX_BATCH_SIZE = 1000;

const observationSchema = z
  .object({
    ...positionSchema.shape,
    bearing: z.number().describe('Degrees clockwise from north, 0 to 360'),
    speedKmh: z.number(),
    observedAt: z.iso.datetime({ offset: true }),
  })
  .meta({ id: 'TrafficObservation' });

export const observationsRequestSchema = z
  .object({
    observations: z.array(observationSchema).min(1).max(MAX_BATCH_SIZE),
  })
  .meta({ id: 'TrafficObservationsRequest' });

const rejectionReasonSchema = z.enum([
  'stale',
  'future',
  'implausible_speed',
  'implausible_bearing',
  'no_road',
]);

export const observationsResponseSchema = z
  .object({
    acceptedCount: z.int(),
    rejections: z.array(
      z.object({ index: z.int(), reason: rejectionReasonSchema }),
    ),
  })
  .meta({ id: 'TrafficObservationsResponse' });

export type Observation = z.infer<typeof observationSchema>;
export type ObservationsRequest = z.infer<typeof observationsRequestSchema>;
export type ObservationsResponse = z.infer<typeof observationsResponseSchema>;
export type RejectionReason = z.infer<typeof rejectionReasonSchema>;

import { z } from 'zod';

export const healthSchema = z
  .object({
    status: z
      .enum(['ok', 'degraded', 'down'])
      .describe(
        'Degraded without a road graph; down (503) without the database.',
      ),
    database: z.enum(['up', 'down']),
    roadGraph: z.enum(['loaded', 'missing']),
  })
  .meta({ id: 'Health' });
export type Health = z.infer<typeof healthSchema>;

import { z } from 'zod';
import { churchSchema } from '../churches/churches.dto.js';
import {
  denominationSchema,
  groupingSchema,
} from '../reference/reference.dto.js';
import { uuidField } from '../validation/response-fields.js';

export const catalogueQuerySchema = z.object({
  since: z
    .string()
    .optional()
    .describe(
      'The cursor of the last reply. An absent or unknown one yields a snapshot.',
    ),
});
export type CatalogueQuery = z.infer<typeof catalogueQuerySchema>;

export const catalogueSchema = z
  .object({
    cursor: z.string(),
    isSnapshot: z
      .boolean()
      .describe(
        'True on the first page of a snapshot: discard what is held. Later pages are deltas.',
      ),
    hasMore: z.boolean(),
    denominations: z.array(denominationSchema).optional(),
    groupings: z.array(groupingSchema).optional(),
    churches: z.array(churchSchema),
    removedChurchIds: z.array(uuidField),
    timeZoneRules: z
      .string()
      .optional()
      .describe("Asia/Beirut in moment-timezone's packed format."),
  })
  .meta({ id: 'Catalogue' });
export type Catalogue = z.infer<typeof catalogueSchema>;

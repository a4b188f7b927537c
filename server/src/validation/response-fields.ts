import { z } from 'zod';

// Response schemas document and type the replies; they validate nothing.
export const uuidField = z.string().meta({ format: 'uuid' });
export const dateField = z.string().meta({ format: 'date' });
export const instantField = z.string().meta({ format: 'date-time' });
export const timeField = z.string().describe('Beirut wall clock, HH:mm.');
export const nullableTextField = z.string().nullable();
export const integerField = z.number().meta({ type: 'integer' });

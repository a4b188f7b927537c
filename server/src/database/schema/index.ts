export * from './churches.schema.js';
export * from './reference.schema.js';
export * from './reports.schema.js';
export * from './revisions.schema.js';
export * from './schedule.schema.js';
export * from './staff.schema.js';

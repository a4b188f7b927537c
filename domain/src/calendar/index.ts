export * from './dates.ts';
export * from './easter.ts';
export * from './feasts.ts';

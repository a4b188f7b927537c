export * from './calendar/index.ts';
export * from './catalogue/index.ts';
export * from './geo/index.ts';
export * from './places/index.ts';
export * from './schedule/index.ts';
export * from './text/index.ts';

export * from './bounds.ts';
export * from './distance.ts';

export * from './defaults.ts';
export * from './enums.ts';
export * from './fieldErrorCodes.ts';
export * from './limits.ts';
export * from './validators.ts';

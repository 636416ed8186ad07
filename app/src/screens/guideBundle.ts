export * from './grounds';
export * from './guide';
export * from './library';
export * from './more';
export * from './parking';

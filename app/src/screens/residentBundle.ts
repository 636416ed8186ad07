export * from './account';
export * from './bookings';
export * from './grounds';
export * from './guide';
export * from './library';
export * from './more';
export * from './parking';
export * from './reports';

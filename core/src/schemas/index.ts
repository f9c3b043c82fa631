export * from './accounts';
export * from './bookings';
export * from './business';
export { id, instant, pageQuery } from './fields';
export * from './parse';
export * from './staff';
export * from './venues';
export { clockTime } from './fields';

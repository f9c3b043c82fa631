export * from './accounts';
export * from './bookings';
export * from './business';
export { clockTime, id, instant, pageQuery } from './fields';
export * from './parse';
export * from './staff';
export * from './venues';

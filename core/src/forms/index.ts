// What an owner types on the business website, read into what the API takes.
export * from './hours';
export * from './position';
export * from './shift-times';
export * from './special-hours';
export * from './venue';

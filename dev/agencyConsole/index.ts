// What the agency's web console would do, against the emulators. Times are epoch milliseconds,
// ids are unique by default, and `overrides` can replace any field.
export * from './accounts';
export * from './adminApp';
export * from './clients';
export * from './documents';
export * from './signoffs';
export * from './visits';

export * from './coordinates';
export * from './createPlace';
export * from './recentPlaces';
export * from './schema';

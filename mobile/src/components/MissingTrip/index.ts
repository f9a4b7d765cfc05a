export * from './MissingTrip';

export * from './TripCover';

export * from './MapsAppButton';

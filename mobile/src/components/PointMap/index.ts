export * from './PointMap';

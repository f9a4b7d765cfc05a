export * from './MapFailureNotice';

export * from './Sheet';
export * from './SheetHandle';

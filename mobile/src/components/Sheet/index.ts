export { useAutoFocus } from './autoFocus';
export * from './Sheet';
export * from './SheetHandle';

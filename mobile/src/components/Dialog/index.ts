export type { DialogOptions } from './Dialog';
export * from './DialogProvider';

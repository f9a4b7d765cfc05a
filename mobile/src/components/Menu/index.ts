export type { MenuItem } from './Menu';
export * from './MenuProvider';

export * from './BlockList';
export * from './PinnedBlockCard';
export * from './useAddBlock';

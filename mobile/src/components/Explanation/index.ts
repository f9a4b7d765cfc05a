export * from './Explanation';

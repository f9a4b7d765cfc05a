export * from './RequestErrorNotice';

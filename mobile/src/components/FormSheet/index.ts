export * from './FormSheet';
export * from './useFormSubmit';

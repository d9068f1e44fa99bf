export * from './DateField';
export * from './FormTextField';
export * from './FreeTextField';
export * from './useSchemaForm';
export * from './validationMessages';

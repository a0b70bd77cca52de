export * from './fieldSchemas';
export * from './FormFields';
export * from './FormLayouts';
export * from './useZodForm';

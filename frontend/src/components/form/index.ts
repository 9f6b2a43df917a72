export { Field, FieldRow } from './Field';
export * from './fields';
export { useCloseGuard, useLeaveGuard } from './use-leave-guard';
export { useSchemaForm } from './use-schema-form';

export * from './credential-fields';
export { Field, FieldRow } from './Field';
export * from './fields';
export { SubmitCall } from './SubmitCall';
export { useFutureGuard } from './use-future-guard';
export { useCloseGuard, useLeaveGuard, useUnsavedReminder } from './use-leave-guard';
export { useSchemaForm } from './use-schema-form';
export { useSuggestions } from './use-suggestions';

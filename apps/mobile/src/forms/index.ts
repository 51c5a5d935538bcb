export * from './field-schemas';
export * from './form-screen';
export * from './form-sheet';
export * from './form-text-field';
export * from './submit-button';
export * from './use-discard-prompt';
export * from './use-form-submission';

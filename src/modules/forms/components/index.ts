export * from './DocumentLanguageField';
export * from './FormBinding';
export * from './FormSection';
export * from './SaveFailureBanner';

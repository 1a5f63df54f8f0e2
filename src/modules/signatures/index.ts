export * from './SignatureDialog';
export * from './SignatureField';
export * from './SignaturePicker';
export * from './SignatureView';

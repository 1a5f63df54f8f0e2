export * from './describeWorkFile';
export * from './NewWorkFileSheet';
export * from './WorkFileForm';
export * from './WorkFilePicker';
export * from './WorkFileRow';
export * from './workFileService';

export * from './visitAttachments';
export * from './visitQueries';

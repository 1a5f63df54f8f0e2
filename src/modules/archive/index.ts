export { type ArchiveJobOptions, throwIfCancelled } from './archiveFiles';
export * from './exportHistory';
export * from './importArchive';
export * from './manifest';
export * from './writeArchive';

export * from './archiveFiles';
export * from './exportHistory';
export * from './freeSpace';
export * from './importArchive';
export * from './manifest';
export * from './writeArchive';

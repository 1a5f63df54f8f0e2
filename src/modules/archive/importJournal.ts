export { finishFileRemovals as rollBackImport } from '@/modules/items/fileRemovals';

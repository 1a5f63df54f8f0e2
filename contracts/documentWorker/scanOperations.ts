export type ScanOperations = object;

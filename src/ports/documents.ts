export type DocumentPorts = object;

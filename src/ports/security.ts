export type SecurityPorts = object;

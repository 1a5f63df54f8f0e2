export type MapPorts = object;

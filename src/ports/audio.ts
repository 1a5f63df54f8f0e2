export type AudioPorts = object;

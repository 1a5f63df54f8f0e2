export type PortalPorts = object;

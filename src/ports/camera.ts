export type CameraPorts = object;

export * from './applicationPortals';
export * from './applicationService';

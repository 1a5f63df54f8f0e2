export * from './analyzePlot';
export * from './measurementQueries';
export * from './measurementService';
export { createMeasurementDocument } from './pdf/createMeasurementDocument';
export { createMeasurementBlocks } from './pdf/measurementBlocks';
export * from './plotFormatter';
export { SketchView } from './sketch/SketchView';
export type * from './types';

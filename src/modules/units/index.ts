export * from './bighaValues';
export * from './createUnitFormatter';
export * from './useUnitFormatter';

export * from './plotShapes';
export * from './sketchPlot';
export * from './solvePlot';
export * from './triangleChain';

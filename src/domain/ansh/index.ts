export * from './apportionTotal';
export * from './shares';

export * from './formatNumber';
export * from './parseNumber';
export * from './rounding';

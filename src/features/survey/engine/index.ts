export * from './gataList';
export * from './gataRepository';
export * from './gataValues';
export * from './jobRepository';
export * from './macroRepository';
export * from './types';

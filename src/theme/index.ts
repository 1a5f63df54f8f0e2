export * from './colors';
export * from './layout';
export * from './ThemeContext';
export * from './typography';

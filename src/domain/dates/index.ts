export * from './dayFirstDate';
export * from './fasliYear';

export * from './calendarDuration';
export * from './dayFirstDate';
export * from './fasliYear';

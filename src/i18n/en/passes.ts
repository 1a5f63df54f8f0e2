export const passes = {};

export * from './apportionTotal';
export * from './distributeShares';
export * from './familyTree';
export * from './shares';

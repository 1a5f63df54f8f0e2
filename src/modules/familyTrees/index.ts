export * from './createFamilyTreeBlocks';
export * from './describeFamilyTree';
export * from './familyTreeService';
export * from './SharePicker';
export * from './useCalculatorTree';

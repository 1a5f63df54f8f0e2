import { useStoredState } from '@/hooks/useStoredState';

import { type FamilyTreeInput, familyTreeInputSchema } from './familyTreeService';

export const EMPTY_FAMILY_TREE: FamilyTreeInput = {
  areaText: '',
  areaUnit: 'hectare',
  members: [],
};

/** The unsaved tree in the ansh calculator, which is remembered across launches. */
export function useCalculatorTree(): ReturnType<typeof useStoredState<FamilyTreeInput>> {
  return useStoredState('calculators.familyTree', familyTreeInputSchema, EMPTY_FAMILY_TREE);
}

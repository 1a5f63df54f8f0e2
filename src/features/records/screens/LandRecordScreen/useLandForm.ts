import { useState } from 'react';

import { parseSearchText, type SearchField } from '@/domain/portals/landQuery';
import { type CodedVillage, findVillageByName, useCodedVillages } from '@/modules/villages';
import { useWorkFile } from '@/modules/workFiles';

import type { RecordsRoutes } from '../../routes';
import type { LandQuery } from '../../services/queries';

export interface LandForm {
  village: CodedVillage | null;
  searchField: SearchField;
  text: string;
  /** The work file's own numbers for the chosen field. */
  suggestions: string[];
  isVillageMissing: boolean;
  isTextInvalid: boolean;
  setVillage(village: CodedVillage): void;
  setSearchField(searchField: SearchField): void;
  setText(text: string): void;
  /** Returns null, and marks the fields at fault, if the form is incomplete. */
  submit(): Omit<LandQuery, 'kind'> | null;
}

/** The village defaults to the work file's, or without one, to the last that was used. */
export function useLandForm(params: RecordsRoutes['LandRecord']): LandForm {
  const { data: villages = [] } = useCodedVillages();
  const { data: workFile } = useWorkFile(params.workFileId);
  const [chosenVillage, setVillage] = useState(params.village);
  const [searchField, setSearchField] = useState(params.searchField ?? 'gata');
  const [text, setText] = useState(params.number ?? '');
  const [hasFailedSubmit, setHasFailedSubmit] = useState(false);
  const defaultVillage = workFile?.village
    ? findVillageByName(villages, workFile.village)
    : villages[0];
  const village = chosenVillage ?? defaultVillage ?? null;
  const searchText = parseSearchText(searchField, text);
  return {
    village,
    searchField,
    text,
    suggestions: [...new Set(workFile?.gatas.map(entry => entry[searchField]))].filter(Boolean),
    isVillageMissing: hasFailedSubmit && !village,
    isTextInvalid: hasFailedSubmit && !searchText,
    setVillage,
    setSearchField,
    setText,
    submit: () => {
      const query = village && searchText ? { village, searchField, searchText } : null;
      setHasFailedSubmit(query === null);
      return query;
    },
  };
}

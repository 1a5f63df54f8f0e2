import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { SegmentedControl } from '@/components/ui';
import { useStoredState } from '@/hooks/useStoredState';
import type { ScreenProps } from '@/navigation/types';

import { NewFamilyTree } from './NewFamilyTree';
import { SavedFamilyTree } from './SavedFamilyTree';
import { SingleShare } from './SingleShare';

const MODES = ['share', 'familyTree'] as const;
const modeSchema = z.enum(MODES);

export function AnshScreen({ route }: ScreenProps<'Ansh'>): ReactElement {
  const { t } = useTranslation('calculators');
  const { itemId, workFileId, mode: initialMode } = route.params ?? {};
  const [lastMode, setLastMode] = useStoredState('calculators.anshMode', modeSchema, 'share');
  const [chosenMode, setChosenMode] = useState(
    initialMode ?? (workFileId ? 'familyTree' : undefined),
  );
  const mode = chosenMode ?? lastMode;

  if (itemId) return <SavedFamilyTree itemId={itemId} />;

  const modeControl = (
    <SegmentedControl
      options={MODES.map(value => ({ value, label: t(`ansh.modes.${value}`) }))}
      value={mode}
      onChange={newMode => {
        setChosenMode(newMode);
        setLastMode(newMode);
      }}
    />
  );
  return mode === 'share' ? (
    <SingleShare modeControl={modeControl} />
  ) : (
    <NewFamilyTree modeControl={modeControl} workFileId={workFileId ?? null} />
  );
}

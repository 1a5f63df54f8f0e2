import type { ReactElement } from 'react';

import type { ScreenProps } from '@/navigation/types';

import { PlayerView } from './PlayerView';
import { RecorderView } from './RecorderView';

export function VoiceNoteScreen({ navigation, route }: ScreenProps<'VoiceNote'>): ReactElement {
  const { itemId, workFileId = null, visitId = null } = route.params ?? {};
  return itemId ? (
    <PlayerView itemId={itemId} onBack={navigation.goBack} />
  ) : (
    <RecorderView
      {...{ workFileId, visitId }}
      onBack={navigation.goBack}
      onSaved={item => navigation.setParams({ itemId: item.id })}
    />
  );
}

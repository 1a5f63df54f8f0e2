import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';

import { useLatest } from '@/hooks/useLatest';
import { usePorts } from '@/ports/PortsContext';

import { useFileImport } from '../hooks/useFileImport';
import { ImportSheet } from './ImportSheet';

/** Saves files that other apps share into Unfiled at once, and shows them there. */
export function SharedFileReceiver(): ReactElement {
  const navigation = useNavigation();
  const { shareReceiver } = usePorts();
  const fileImport = useFileImport();
  const fileImportRef = useLatest(fileImport);
  useEffect(
    () =>
      shareReceiver.subscribe(files => {
        fileImportRef.current.importFiles(files, null);
        navigation.navigate('WorkFile', { workFileId: null });
      }),
    [fileImportRef, navigation, shareReceiver],
  );
  return <ImportSheet fileImport={fileImport} />;
}

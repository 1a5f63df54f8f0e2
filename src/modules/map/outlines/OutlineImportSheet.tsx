import FileUp from 'lucide-react-native/icons/file-up';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner, Button, ProgressBar, Sheet } from '@/components/ui';
import { useErrorMessage } from '@/hooks/useErrorMessage';

import { OutlineList, SEARCH_THRESHOLD } from './OutlineList';
import type { OutlineImport } from './useOutlineImport';

export function OutlineImportSheet({
  outlineImport: { state, pickFile, selectOutline, close },
}: {
  outlineImport: OutlineImport;
}): ReactElement | null {
  const { t } = useTranslation(['maps', 'common']);
  const getErrorMessage = useErrorMessage();
  if (state.status === 'closed') return null;
  const isChoosing = state.status === 'choosing';

  return (
    <Sheet
      isVisible
      isFlush={isChoosing}
      isTall={isChoosing && state.index.outlines.length > SEARCH_THRESHOLD}
      title={t(`outlines.${state.status}`)}
      onClose={close}
    >
      {state.status === 'reading' && (
        <>
          <ProgressBar fraction={state.fraction} label={t('outlines.reading')} />
          <Button variant="secondary" label={t('common:cancel')} onPress={close} />
        </>
      )}
      {isChoosing && (
        <OutlineList
          outlines={state.index.outlines}
          onSelect={outline => selectOutline(state.index, outline)}
        />
      )}
      {state.status === 'failed' && (
        <>
          <Banner tone="danger" message={getErrorMessage(state.error)} />
          <Button icon={FileUp} label={t('outlines.pickAnother')} onPress={pickFile} />
        </>
      )}
    </Sheet>
  );
}

import { useMutation } from '@tanstack/react-query';
import Eraser from 'lucide-react-native/icons/eraser';
import Globe from 'lucide-react-native/icons/globe';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TaskRow } from '@/components/TaskRow';
import { Banner, ListRow, RowGroup, Screen, SectionHeader } from '@/components/ui';
import { useConfirm } from '@/hooks/useConfirm';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { useToast } from '@/hooks/useToast';
import { useMapPreferences } from '@/modules/map';
import type { ScreenProps } from '@/navigation/types';
import { usePorts } from '@/ports/PortsContext';

import { useMapImports } from '../../hooks/useMapImports';
import { ImagerySection } from './ImagerySection';
import { OverlaySection } from './OverlaySection';

function useClearCache() {
  const { t } = useTranslation(['maps', 'common']);
  const { tileSource } = usePorts();
  const confirm = useConfirm();
  const showToast = useToast();
  return useMutation({
    mutationFn: async () => {
      const isConfirmed = await confirm({
        title: t('cache.confirmTitle'),
        message: t('cache.confirmMessage'),
        confirmLabel: t('common:clear'),
        isDestructive: true,
      });
      if (!isConfirmed) return;
      await tileSource.clearCache();
      showToast({ message: t('cache.cleared') });
    },
  }).mutate;
}

export function OfflineMapsScreen({ navigation }: ScreenProps<'OfflineMaps'>): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const getErrorMessage = useErrorMessage();
  const { server } = useMapPreferences();
  const { importMap, progress, cancel, error, clearError } = useMapImports();
  const clearCache = useClearCache();

  const isImporting = progress !== undefined;
  const task = isImporting && (
    <TaskRow label={t('offline.importing')} fraction={progress || undefined} onCancel={cancel} />
  );
  const failure = error !== null && (
    <Banner
      tone="danger"
      title={t('offline.importFailed')}
      message={getErrorMessage(error)}
      action={{ label: t('common:close'), onPress: clearError }}
    />
  );

  return (
    <Screen
      title={t('offline.title')}
      subtitle={t('offline.subtitle')}
      onBack={navigation.goBack}
      footer={task || failure}
    >
      <ImagerySection isImporting={isImporting} onImport={importMap} />
      <OverlaySection isImporting={isImporting} onImport={importMap} />
      <SectionHeader title={t('offline.onlineSection')} />
      <RowGroup>
        <ListRow
          icon={Globe}
          tone="info"
          title={t('server.title')}
          subtitle={server?.attribution ?? t('offline.noServer')}
          onPress={() => navigation.navigate('TileServer')}
        />
        {server && (
          <ListRow
            icon={Eraser}
            tone="info"
            title={t('cache.clear')}
            subtitle={t('cache.hint')}
            trailing={null}
            onPress={clearCache}
          />
        )}
      </RowGroup>
    </Screen>
  );
}

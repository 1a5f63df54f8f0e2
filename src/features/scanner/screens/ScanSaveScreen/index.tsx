import FileCheck from 'lucide-react-native/icons/file-check';
import ScanText from 'lucide-react-native/icons/scan-text';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import {
  Banner,
  Button,
  Card,
  Column,
  RowGroup,
  Screen,
  SectionHeader,
  TextField,
} from '@/components/ui';
import { type Item, items } from '@/database/schema/items';
import { useToast } from '@/hooks/useToast';
import { formatDateTime } from '@/i18n/dates';
import { formatByteSize } from '@/i18n/quantities';
import { ItemRow } from '@/modules/itemViews';
import { useDatabaseQuery } from '@/modules/services';
import { ToolProgressScreen } from '@/modules/toolFlow';
import { WorkFileField } from '@/modules/workFiles';
import type { ScreenProps } from '@/navigation/types';
import { usePorts } from '@/ports/PortsContext';

import { useSaveScan } from '../../hooks/useSaveScan';
import { useDraftPages } from '../../hooks/useScanDraft';
import { findSavedScan } from '../../services/saveScan';
import { SizeField } from './SizeField';
import { parseSizeChoice, useSizeChoice } from './useSizeChoice';

export function ScanSaveScreen({ navigation, route }: ScreenProps<'ScanSave'>): ReactElement {
  const { t } = useTranslation(['scanner', 'common', 'documents']);
  const { destination } = route.params;
  const { clock } = usePorts();
  const showToast = useToast();
  const { data: pages = [] } = useDraftPages();
  const savedScanQuery = useDatabaseQuery({
    key: ['savedScan', destination.itemId],
    tables: [items],
    read: ({ database }) => findSavedScan(database, destination.itemId),
  });
  const [defaultTitle] = useState(() =>
    t('save.defaultTitle', { time: formatDateTime(clock.now()) }),
  );
  const [title, setTitle] = useState('');
  const [workFileId, setWorkFileId] = useState(destination.workFileId ?? null);
  const [sizeChoice, setSizeChoice] = useSizeChoice();
  const size = parseSizeChoice(sizeChoice);

  /** Replaces this screen and the review below it with the PDF. */
  function showSavedScan(item: Item): void {
    showToast({ message: t('save.saved', { size: formatByteSize(item.sizeBytes) }) });
    navigation.pop(2);
    navigation.navigate('PdfViewer', { itemId: item.id });
  }
  const { save, cancel, progress } = useSaveScan(showSavedScan);

  if (progress !== undefined) {
    return (
      <ToolProgressScreen
        title={t('save.title')}
        icon={FileCheck}
        progress={progress}
        onCancel={cancel}
      />
    );
  }
  return (
    <QueryScreen query={savedScanQuery} title={t('save.title')} onBack={navigation.goBack}>
      {savedScan => {
        const target = savedScan
          ? { itemId: savedScan.id }
          : { title: title.trim() || defaultTitle, workFileId };
        return (
          <Screen
            title={t('save.title')}
            subtitle={t('documents:pageCount', { count: pages.length })}
            onBack={navigation.goBack}
            footer={
              <Button
                icon={FileCheck}
                label={t('save.action')}
                isDisabled={!size || pages.length === 0}
                onPress={() => size && save({ pages, size, target })}
              />
            }
          >
            {savedScan ? (
              <>
                <SectionHeader title={t('save.addingTo')} />
                <RowGroup>
                  <ItemRow item={savedScan} />
                </RowGroup>
              </>
            ) : (
              <Card>
                <Column gap="md">
                  <TextField
                    label={t('save.name')}
                    placeholder={defaultTitle}
                    value={title}
                    onChangeText={setTitle}
                  />
                  <WorkFileField value={workFileId} onChange={setWorkFileId} />
                </Column>
              </Card>
            )}
            <SizeField choice={sizeChoice} onChange={setSizeChoice} />
            <Banner icon={ScanText} message={t('save.recognitionNote')} />
          </Screen>
        );
      }}
    </QueryScreen>
  );
}

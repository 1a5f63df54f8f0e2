import { useMutation } from '@tanstack/react-query';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Screen, SectionHeader, Text } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { RemainingUses } from '@/modules/entitlements';
import { useItem } from '@/modules/items';
import { RecognitionBanner } from '@/modules/recognition/RecognitionBanner';
import { useRecognitionJobs } from '@/modules/recognition/recognitionJobs';
import { useServices } from '@/modules/services';
import {
  convertItemToToolFile,
  getToolFileKind,
  type ToolFile,
  type ToolFileKind,
  ToolInputPicker,
} from '@/modules/toolFlow';
import type { ScreenProps } from '@/navigation/types';

import { findItemByPath, type TextSource } from '../../services/readText';
import { TextReader } from './TextReader';
import { TextResult } from './TextResult';

export function ReadTextScreen({ navigation, route }: ScreenProps<'ReadText'>): ReactElement {
  const itemId = route.params?.itemId;
  return itemId ? (
    <ItemText itemId={itemId} onBack={navigation.goBack} />
  ) : (
    <SourceChooser onBack={navigation.goBack} />
  );
}

/** A scan's text comes from the background queue, so it is shown without reading it again. */
function ItemText({ itemId, onBack }: { itemId: string; onBack(): void }): ReactElement {
  const { t } = useTranslation('scanner');
  const itemQuery = useItem(itemId);
  const { data: jobs } = useRecognitionJobs();
  const isQueued = jobs?.some(job => job.itemId === itemId) ?? true;
  return (
    <QueryScreen query={itemQuery} title={t('readText.title')} onBack={onBack}>
      {item => {
        const file = convertItemToToolFile(item);
        if (isQueued) {
          return (
            <Screen title={t('readText.title')} subtitle={item.title} onBack={onBack}>
              <RecognitionBanner />
            </Screen>
          );
        }
        if (item.kind === 'scan' && item.ocrText) {
          return (
            <TextResult
              file={file}
              result={{ pageTexts: [item.ocrText], pageLayouts: [] }}
              onBack={onBack}
            />
          );
        }
        return <TextReader source={{ file, kind: getToolFileKind(file), item }} onBack={onBack} />;
      }}
    </QueryScreen>
  );
}

function SourceChooser({ onBack }: { onBack(): void }): ReactElement {
  const { t } = useTranslation('scanner');
  const { database } = useServices();
  const [source, setSource] = useState<TextSource | null>(null);
  const { mutate: chooseFile } = useMutation({
    mutationFn: async ({ file, kind }: { file: ToolFile; kind: ToolFileKind }) =>
      setSource({ file, kind, item: await findItemByPath(database, file.path) }),
  });
  const clearSource = (): void => setSource(null);
  useBackHandler(source !== null, clearSource);

  if (source?.item) return <ItemText itemId={source.item.id} onBack={clearSource} />;
  if (source) return <TextReader source={source} onBack={clearSource} />;
  return (
    <Screen title={t('readText.title')} onBack={onBack}>
      <Text variant="detail" color="textSecondary">
        {t('readText.introduction')}
      </Text>
      {(['pdf', 'image'] as const).map(kind => (
        <Fragment key={kind}>
          <SectionHeader title={t(`readText.sources.${kind}`)} />
          <ToolInputPicker
            kind={kind}
            isMultiple={false}
            onPick={([file]) => file && chooseFile({ file, kind })}
          />
        </Fragment>
      ))}
      <RemainingUses tool="readText" />
    </Screen>
  );
}

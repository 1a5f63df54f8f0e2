import ScanText from 'lucide-react-native/icons/scan-text';
import SearchX from 'lucide-react-native/icons/search-x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, Screen, StateView } from '@/components/ui';
import { isPasswordError, PasswordForm } from '@/modules/documents';
import { RemainingUses, useDailyLimit } from '@/modules/entitlements';
import type { RecognizedText } from '@/modules/recognition/pipeline';
import { useServices } from '@/modules/services';
import { ToolProgressScreen, useToolJob } from '@/modules/toolFlow';

import { readText, type TextSource } from '../../services/readText';
import { TextResult } from './TextResult';

type ReadingState =
  | { status: 'ready' }
  | { status: 'locked'; error: unknown }
  | { status: 'empty' }
  | { status: 'read'; result: RecognizedText; password?: string };

export function TextReader({
  source,
  onBack,
}: {
  source: TextSource;
  onBack(): void;
}): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const services = useServices();
  const limit = useDailyLimit('readText');
  const [state, setState] = useState<ReadingState>({ status: 'ready' });
  const isLimited = source.item?.kind !== 'scan';
  const job = useToolJob<ReadingState>(newState => {
    setState(newState);
    if (isLimited && newState.status === 'read') limit.recordUse();
  });

  async function startReading(password?: string): Promise<void> {
    if (isLimited && !(await limit.requestUse())) return;
    job.start(async options => {
      try {
        const result = await readText(services, source, password, options);
        return result.pageTexts.some(Boolean)
          ? { status: 'read', result, password }
          : { status: 'empty' };
      } catch (error) {
        if (isPasswordError(error)) return { status: 'locked', error };
        throw error;
      }
    });
  }

  const title = t('readText.title');
  if (job.progress !== undefined) {
    return (
      <ToolProgressScreen
        title={title}
        icon={ScanText}
        progress={job.progress}
        onCancel={job.cancel}
      />
    );
  }
  if (state.status === 'read') {
    return (
      <TextResult
        file={source.file}
        result={state.result}
        password={state.password}
        onBack={onBack}
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle={state.status === 'ready' ? undefined : source.file.title}
      onBack={onBack}
    >
      {state.status === 'locked' && (
        <Card>
          <PasswordForm error={state.error} isBusy={false} onSubmit={startReading} />
        </Card>
      )}
      {state.status === 'empty' && (
        <StateView
          icon={SearchX}
          tone="warning"
          title={t('readText.emptyTitle')}
          message={t('readText.emptyMessage')}
          action={{ label: t('common:back'), onPress: onBack }}
        />
      )}
      {state.status === 'ready' && (
        <>
          <StateView
            icon={ScanText}
            title={source.file.title}
            message={t('readText.introduction')}
            action={{
              label: t('readText.start'),
              icon: ScanText,
              onPress: () => void startReading(),
            }}
          />
          {isLimited && <RemainingUses tool="readText" />}
        </>
      )}
    </Screen>
  );
}

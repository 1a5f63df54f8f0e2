import { useNavigation } from '@react-navigation/native';
import { type ComponentType, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner, Screen, Sheet, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { PasswordForm } from '@/modules/documents';

import { InputChooser } from './InputChooser';
import type { ToolInputParams } from './toolFiles';
import { ToolIntroduction } from './ToolIntroduction';
import { ToolProgressScreen } from './ToolProgress';
import { ToolResultScreen } from './ToolResultScreen';
import type { Tool } from './tools';
import type { ToolFormProps, ToolInput, ToolOutcome } from './types';
import { useToolInputs } from './useToolInputs';
import type { ToolTask } from './useToolJob';
import { useToolJob } from './useToolJob';

export interface ToolFlowProps {
  tool: Tool;
  /** The tool's options or editor. */
  Form: ComponentType<ToolFormProps>;
  initialInputs: ToolInputParams;
}

/** The flow of every tool: pick files, set options, wait, then look at the result. */
export function ToolSteps({ tool, Form, initialInputs }: ToolFlowProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'imageTools', 'documents']);
  const navigation = useNavigation();
  const inputs = useToolInputs(tool, initialInputs);
  const [outcome, setOutcome] = useState<ToolOutcome>();
  const job = useToolJob(setOutcome);
  const releaseGuard = useDiscardGuard(outcome !== undefined);
  const title = t(`${tool.textKey}.title`);
  const [firstInput] = inputs.list;
  const { passwordRequest } = inputs;

  function run(task: ToolTask<ToolOutcome>): void {
    Keyboard.dismiss();
    setOutcome(undefined);
    job.start(task);
  }

  function finish(): void {
    releaseGuard();
    navigation.goBack();
  }

  function renderResult({ outputs, password, notice }: ToolOutcome, input: ToolInput) {
    const hasLostPassword = !password && inputs.list.some(({ source }) => source.password);
    const resultTitle = t(`${tool.textKey}.resultName`, { name: input.title });
    const notices = [notice, hasLostPassword && { message: t('passwordDropped') }].filter(
      banner => !!banner,
    );
    return (
      <ToolResultScreen
        result={{ outputs, password, title: resultTitle, workFileId: input.workFileId }}
        notice={
          notices.length > 0 && notices.map(banner => <Banner key={banner.message} {...banner} />)
        }
        onBack={() => setOutcome(undefined)}
        onDone={finish}
      />
    );
  }

  const cover =
    job.progress !== undefined && !outcome ? (
      <ToolProgressScreen
        title={title}
        icon={tool.icon}
        progress={job.progress}
        onCancel={job.cancel}
      />
    ) : (
      outcome && firstInput && renderResult(outcome, firstInput)
    );
  return (
    <>
      <View aria-hidden={!!cover} style={styles.fill}>
        {firstInput ? (
          <Form
            tool={tool}
            inputs={inputs}
            source={firstInput.source}
            pageSizes={firstInput.info?.pageSizes ?? []}
            hasResult={outcome !== undefined}
            run={run}
          />
        ) : (
          <Screen title={title} onBack={navigation.goBack}>
            <ToolIntroduction tool={tool} />
            <InputChooser tool={tool} inputs={inputs} />
          </Screen>
        )}
      </View>
      {cover && <View style={StyleSheet.absoluteFill}>{cover}</View>}
      {passwordRequest && (
        <Sheet
          isVisible
          isPersistent
          title={t('documents:password.title')}
          onClose={() => passwordRequest.answer()}
        >
          <Text variant="label">{passwordRequest.fileTitle}</Text>
          <PasswordForm
            error={passwordRequest.error}
            isBusy={passwordRequest.isBusy}
            onSubmit={passwordRequest.answer}
          />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });

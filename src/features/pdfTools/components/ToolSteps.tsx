import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Banner, Screen, Sheet, Text } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { PasswordForm } from '@/modules/documents';
import {
  type PdfTool,
  type ToolInputParams,
  ToolProgressScreen,
  ToolResultScreen,
  type ToolTask,
  useToolJob,
} from '@/modules/toolFlow';

import { TOOL_FORMS } from '../forms';
import { useToolInputs } from '../hooks/useToolInputs';
import type { ToolInput, ToolOutcome } from '../types';
import { InputChooser } from './InputChooser';
import { ToolIntroduction } from './ToolIntroduction';

/** The flow of every PDF tool: pick files, set options, wait, then look at the result. */
export function ToolSteps({
  tool,
  initialInputs,
}: {
  tool: PdfTool;
  initialInputs: ToolInputParams;
}): ReactElement {
  const { t } = useTranslation(['pdfTools', 'documents']);
  const navigation = useNavigation();
  const inputs = useToolInputs(tool, initialInputs);
  const [outcome, setOutcome] = useState<ToolOutcome>();
  const job = useToolJob(setOutcome);
  const releaseGuard = useDiscardGuard(outcome !== undefined);
  const title = t(`tools.${tool.id}.title`);
  const [firstInput] = inputs.list;
  const { passwordRequest } = inputs;
  const Form = TOOL_FORMS[tool.id];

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
    const resultTitle = t(`tools.${tool.id}.resultName`, { name: input.title });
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

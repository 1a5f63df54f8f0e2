import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner, Row, SectionHeader, Text } from '@/components/ui';
import { useTheme } from '@/theme';

import { ToolInputPicker } from './ToolInputPicker';
import type { Tool } from './tools';
import type { ToolSetup } from './types';

function getPromptKey({ id, inputKind, minInputCount }: Tool, inputCount: number) {
  if (inputCount >= minInputCount) return 'input.addMore';
  if (id === 'beforeAfter') return 'imageTools:chooseBeforeAfter';
  if (inputKind === 'pdf') return minInputCount > 1 ? 'input.choosePdfs' : 'input.choosePdf';
  return minInputCount > 1 ? 'input.chooseSides' : 'input.chooseImages';
}

/** What went wrong with the last pick, and the picker while the tool can take more files. */
export function InputChooser({ tool, inputs }: ToolSetup): ReactElement {
  const { t } = useTranslation(['pdfTools', 'imageTools']);
  const { colors } = useTheme();
  const inputCount = inputs.list.length;
  return (
    <>
      {inputs.problems.map((problem, index) => (
        <Banner key={index} tone="danger" {...problem} />
      ))}
      {inputs.isOpening && (
        <Row>
          <ActivityIndicator color={colors.primary} />
          <Text variant="detail" color="textSecondary">
            {t('input.opening')}
          </Text>
        </Row>
      )}
      {inputCount < tool.maxInputCount && (
        <>
          <SectionHeader title={t(getPromptKey(tool, inputCount))} />
          <ToolInputPicker
            kind={tool.inputKind}
            isMultiple={tool.maxInputCount > 1}
            isDisabled={inputs.isOpening}
            onPick={inputs.add}
          />
        </>
      )}
    </>
  );
}

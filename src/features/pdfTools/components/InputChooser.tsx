import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner, Row, SectionHeader, Text } from '@/components/ui';
import { type PdfTool, ToolInputPicker } from '@/modules/toolFlow';
import { useTheme } from '@/theme';

import type { ToolSetup } from '../types';

function getPromptKey({ inputKind, minInputCount }: PdfTool, inputCount: number) {
  if (inputCount >= minInputCount) return 'addMore';
  if (inputKind === 'pdf') return minInputCount > 1 ? 'choosePdfs' : 'choosePdf';
  return minInputCount > 1 ? 'chooseSides' : 'chooseImages';
}

/** What went wrong with the last pick, and the picker while the tool can take more files. */
export function InputChooser({ tool, inputs }: ToolSetup): ReactElement {
  const { t } = useTranslation('pdfTools');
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
          <SectionHeader title={t(`input.${getPromptKey(tool, inputCount)}`)} />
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

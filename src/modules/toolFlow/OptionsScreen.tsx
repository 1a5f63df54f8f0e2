import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Column, Screen } from '@/components/ui';

import { InputChooser } from './InputChooser';
import { InputList } from './InputList';
import type { ToolSetup } from './types';

interface OptionsScreenProps {
  setup: ToolSetup;
  /** Absent while the options are incomplete, which disables the main button. */
  onSubmit: (() => void) | undefined;
  /** Shown under the main button. */
  footnote?: ReactNode;
  /** The tool's options. */
  children?: ReactNode;
}

export function OptionsScreen({
  setup: { tool, inputs },
  onSubmit,
  footnote,
  children,
}: OptionsScreenProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'imageTools']);
  const navigation = useNavigation();
  const isReady = inputs.list.length >= tool.minInputCount && !inputs.isOpening;
  return (
    <Screen
      title={t(`${tool.textKey}.title`)}
      onBack={navigation.goBack}
      footer={
        <>
          <Button
            icon={tool.icon}
            label={t(`${tool.textKey}.action`)}
            isDisabled={!isReady || !onSubmit}
            onPress={() => onSubmit?.()}
          />
          {footnote}
        </>
      }
    >
      <InputList inputs={inputs} />
      <InputChooser tool={tool} inputs={inputs} />
      {children && (
        <Card>
          <Column gap="lg">{children}</Column>
        </Card>
      )}
    </Screen>
  );
}

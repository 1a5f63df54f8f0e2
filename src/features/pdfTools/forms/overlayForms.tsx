import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider, TextField } from '@/components/ui';
import { parseCount } from '@/domain/numbers';
import { ChipField, OptionsScreen, type ToolFormProps } from '@/modules/toolFlow';
import { formatPageLabel } from '@contracts/documentWorker/layout';
import { NUMBER_POSITIONS, type NumberPosition } from '@contracts/documentWorker/pdfToolOperations';

import { useOperation } from '../hooks/useOperation';

const MAX_FIRST_NUMBER = 99_999;
const MAX_WATERMARK_LENGTH = 60;

export function PageNumbersForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation(['pdfTools', 'documents']);
  const runOperation = useOperation(props);
  const [template, setTemplate] = useState('{page}');
  const [position, setPosition] = useState<NumberPosition>('bottom-center');
  const [firstNumberText, setFirstNumberText] = useState('1');
  const firstNumber = parseCount(firstNumberText) ?? 0;
  const isValid = firstNumber >= 1 && firstNumber <= MAX_FIRST_NUMBER;
  const templates: string[] = ['{page}', '{page} / {pageCount}', t('documents:footer.pageLabel')];
  return (
    <OptionsScreen
      setup={props}
      onSubmit={
        isValid
          ? () => runOperation('number-pages', { ...props.source, template, position, firstNumber })
          : undefined
      }
    >
      <ChipField
        label={t('numbers.format')}
        options={templates.map(value => ({
          value,
          label: formatPageLabel(value, 1, props.pageSizes.length),
        }))}
        value={template}
        onChange={setTemplate}
      />
      <ChipField
        label={t('numbers.position')}
        options={NUMBER_POSITIONS.map(value => ({ value, label: t(`numbers.positions.${value}`) }))}
        value={position}
        onChange={setPosition}
      />
      <TextField
        label={t('numbers.first')}
        keyboardType="number-pad"
        value={firstNumberText}
        error={isValid ? undefined : t('numbers.firstError')}
        onChangeText={setFirstNumberText}
      />
    </OptionsScreen>
  );
}

export function WatermarkForm(props: ToolFormProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const runOperation = useOperation(props);
  const [typedText, setTypedText] = useState('');
  const [opacityPercent, setOpacityPercent] = useState(25);
  const text = typedText.trim();
  const submit = () =>
    runOperation('watermark', { ...props.source, text, opacity: opacityPercent / 100 });
  return (
    <OptionsScreen setup={props} onSubmit={text ? submit : undefined}>
      <TextField
        label={t('watermark.text')}
        placeholder={t('watermark.example')}
        maxLength={MAX_WATERMARK_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
      />
      <Slider
        label={t('watermark.opacity')}
        valueText={`${opacityPercent}%`}
        value={opacityPercent}
        min={10}
        max={60}
        step={5}
        onChange={setOpacityPercent}
      />
    </OptionsScreen>
  );
}

import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateTimeField } from '@/components/DateTimeField';
import { Button, ChipGroup, Column, RowGroup, Sheet, SwitchRow, TextField } from '@/components/ui';
import type { Disclosure } from '@/hooks/useDisclosure';
import { formatDate } from '@/i18n/dates';
import { ChipField } from '@/modules/toolFlow';
import { usePorts } from '@/ports/PortsContext';
import {
  INK_COLORS,
  type InkColor,
  type MarkContent,
} from '@contracts/documentWorker/pdfToolOperations';

const MAX_TEXT_LENGTH = 2_000;
const MAX_STAMP_LENGTH = 80;
const PRESET_KEYS = ['verified', 'selfAttested', 'received', 'forwarded'] as const;
const INKS = Object.keys(INK_COLORS) as InkColor[];

interface TextMarkSheetProps {
  /** A stamp is framed, has ready words and can carry a date. */
  isStamp: boolean;
  sheet: Disclosure;
  addMark: (content: MarkContent) => void;
}

export function TextMarkSheet(props: TextMarkSheetProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { isStamp, sheet } = props;
  return (
    <Sheet
      isVisible={sheet.isOpen}
      isPersistent
      title={t(isStamp ? 'marks.textStamp' : 'marks.addText')}
      onClose={sheet.close}
    >
      <TextMarkForm {...props} />
    </Sheet>
  );
}

function TextMarkForm({ isStamp, sheet, addMark }: TextMarkSheetProps): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { clock } = usePorts();
  const [typedText, setTypedText] = useState('');
  const [color, setColor] = useState<InkColor>(isStamp ? 'blue' : 'black');
  const [hasDate, setHasDate] = useState(isStamp);
  const [date, setDate] = useState(() => clock.now());
  const text = [typedText.trim(), hasDate && formatDate(date)].filter(Boolean).join('\n');
  const presets: string[] = PRESET_KEYS.map(key => t(`marks.presets.${key}`));

  function submit(): void {
    sheet.close();
    addMark({ kind: 'text', text, color, isStamp });
  }

  return (
    <Column gap="md">
      <TextField
        label={t('marks.text')}
        multiline={!isStamp}
        maxLength={isStamp ? MAX_STAMP_LENGTH : MAX_TEXT_LENGTH}
        value={typedText}
        onChangeText={setTypedText}
      />
      {isStamp && (
        <>
          <ChipGroup
            isWrapping
            options={presets.map(value => ({ value, label: value }))}
            value={typedText}
            onChange={setTypedText}
          />
          <RowGroup>
            <SwitchRow title={t('marks.withDate')} value={hasDate} onChange={setHasDate} />
          </RowGroup>
          {hasDate && (
            <DateTimeField label={t('marks.date')} isLabelHidden value={date} onChange={setDate} />
          )}
        </>
      )}
      <ChipField
        label={t('marks.ink')}
        options={INKS.map(value => ({ value, label: t(`marks.inks.${value}`) }))}
        value={color}
        onChange={setColor}
      />
      <Button label={t('marks.place')} isDisabled={text === ''} onPress={submit} />
    </Column>
  );
}

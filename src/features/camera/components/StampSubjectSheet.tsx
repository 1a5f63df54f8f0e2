import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, ChipGroup, Sheet, TextField } from '@/components/ui';
import { normalizeDigits } from '@/domain/numbers';
import { VillageField } from '@/modules/villages';

import type { CaptureTarget } from '../hooks/useCaptureTarget';

const MAX_GATA_LENGTH = 30;

interface StampSubjectSheetProps {
  isVisible: boolean;
  target: CaptureTarget;
  onClose: () => void;
}

export function StampSubjectSheet({ isVisible, ...props }: StampSubjectSheetProps): ReactElement {
  const { t } = useTranslation('camera');
  return (
    <Sheet isVisible={isVisible} title={t('stamp.sheetTitle')} onClose={props.onClose}>
      <StampSubjectForm {...props} />
    </Sheet>
  );
}

/** Applies each change at once, so that closing the sheet in any way keeps it. */
function StampSubjectForm({ target, onClose }: Omit<StampSubjectSheetProps, 'isVisible'>) {
  const { t } = useTranslation(['camera', 'common']);
  const { subject, setSubject, suggestedGatas } = target;
  const [gataText, setGataText] = useState(subject.gata);

  function changeGata(text: string): void {
    setGataText(text);
    setSubject({ ...subject, gata: normalizeDigits(text).trim() });
  }

  return (
    <>
      <VillageField
        value={subject.village}
        onChange={village => setSubject({ ...subject, village })}
      />
      <TextField
        label={t('stamp.gataLabel')}
        hint={t('stamp.explanation')}
        value={gataText}
        maxLength={MAX_GATA_LENGTH}
        onChangeText={changeGata}
        onSubmitEditing={onClose}
      />
      {suggestedGatas.length > 0 && (
        <ChipGroup
          isWrapping
          options={suggestedGatas.map(gata => ({ value: gata, label: gata }))}
          value={gataText}
          onChange={gata => changeGata(gata === gataText ? '' : gata)}
        />
      )}
      <Button label={t('common:done')} onPress={onClose} />
    </>
  );
}

import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Sheet, TextField } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { updateItem } from '@/modules/items';
import { useServices } from '@/modules/services';

const MAX_CAPTION_LENGTH = 300;

/** Shown while mounted. Closing it in any way saves; after a failed save it stays open. */
export function CaptionSheet({ item, onClose }: { item: Item; onClose: () => void }): ReactElement {
  const { t } = useTranslation(['camera', 'common']);
  const services = useServices();
  const typedCaption = useRef(item.caption ?? '');
  const save = useMutation({
    mutationFn: (caption: string | null) => updateItem(services, item.id, { caption }),
    onSuccess: onClose,
  });

  function saveAndClose(): void {
    const caption = typedCaption.current.trim() || null;
    if (caption === item.caption) onClose();
    else save.mutate(caption);
  }

  return (
    <Sheet isVisible title={t('viewer.caption')} onClose={saveAndClose}>
      <CaptionField
        initialText={typedCaption.current}
        onChange={text => (typedCaption.current = text)}
      />
      <Button label={t('common:save')} isBusy={save.isPending} onPress={saveAndClose} />
    </Sheet>
  );
}

function CaptionField(props: { initialText: string; onChange: (text: string) => void }) {
  const { t } = useTranslation('camera');
  const [text, setText] = useState(props.initialText);
  return (
    <TextField
      multiline
      isLabelHidden
      label={t('viewer.caption')}
      hint={t('viewer.captionHint')}
      maxLength={MAX_CAPTION_LENGTH}
      value={text}
      onChangeText={newText => {
        setText(newText);
        props.onChange(newText);
      }}
    />
  );
}

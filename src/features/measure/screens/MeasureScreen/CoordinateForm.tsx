import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row, TextField } from '@/components/ui';
import { parseCoordinate } from '@/domain/geometry/parseCoordinate';
import type { LatLng } from '@/domain/geometry/types';

interface CoordinateFormProps {
  onSubmit: (position: LatLng, addsCorner: boolean) => void;
}

export function CoordinateForm({ onSubmit }: CoordinateFormProps): ReactElement {
  const { t } = useTranslation('measure');
  const [text, setText] = useState('');
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const position = parseCoordinate(text);

  function submit(addsCorner: boolean): void {
    setHasSubmitted(true);
    if (position) onSubmit(position, addsCorner);
  }

  return (
    <>
      <TextField
        label={t('coordinate.label')}
        value={text}
        hint={t('coordinate.hint')}
        error={hasSubmitted && !position ? t('coordinate.invalid') : undefined}
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        onChangeText={setText}
      />
      <Row>
        <Button
          isFlexible
          variant="secondary"
          label={t('coordinate.go')}
          onPress={() => submit(false)}
        />
        <Button isFlexible label={t('coordinate.add')} onPress={() => submit(true)} />
      </Row>
    </>
  );
}

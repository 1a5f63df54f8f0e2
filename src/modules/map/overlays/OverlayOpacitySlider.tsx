import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Slider } from '@/components/ui';
import type { MapOverlay } from '@/database/schema/maps';
import { useServices } from '@/modules/services';

import { updateOverlay } from './overlayService';

export function OverlayOpacitySlider({ overlay }: { overlay: MapOverlay }): ReactElement {
  const { t } = useTranslation('maps');
  const services = useServices();
  // Local, so that the thumb follows the finger without waiting for the database.
  const [percent, setPercent] = useState(Math.round(overlay.opacity * 100));
  const { mutate: saveOpacity } = useMutation({
    mutationFn: (opacity: number) => updateOverlay(services, overlay.id, { opacity }),
  });

  function handleChange(nextPercent: number) {
    if (nextPercent === percent) return;
    setPercent(nextPercent);
    saveOpacity(nextPercent / 100);
  }

  return (
    <Slider
      label={t('overlay.opacity')}
      valueText={`${percent}%`}
      value={percent}
      min={10}
      max={100}
      step={5}
      onChange={handleChange}
    />
  );
}

import Grid3x3 from 'lucide-react-native/icons/grid-3x3';
import Timer from 'lucide-react-native/icons/timer';
import TimerOff from 'lucide-react-native/icons/timer-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui';
import { CaptureChip } from '@/modules/capture';

import type { CameraPreferences } from '../hooks/useCameraPreferences';

export function PreferenceButtons({
  hasGrid,
  timerSeconds: seconds,
  toggleGrid,
  cycleTimer,
}: CameraPreferences): ReactElement {
  const { t } = useTranslation('camera');
  return (
    <>
      <IconButton
        icon={Grid3x3}
        color={hasGrid ? 'primary' : 'text'}
        label={t(hasGrid ? 'controls.hideGrid' : 'controls.showGrid')}
        onPress={toggleGrid}
      />
      {seconds === 0 ? (
        <IconButton icon={TimerOff} label={t('controls.timerOff')} onPress={cycleTimer} />
      ) : (
        <CaptureChip
          icon={Timer}
          text={t('controls.seconds', { seconds })}
          label={t('controls.timer', { seconds })}
          onPress={cycleTimer}
        />
      )}
    </>
  );
}

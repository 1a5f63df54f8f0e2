import { z } from 'zod';

import { useStoredState } from '@/hooks/useStoredState';

const TIMER_CHOICES_SECONDS = [0, 3, 5, 10];

const preferencesSchema = z.object({ hasGrid: z.boolean(), timerSeconds: z.number() });

export interface CameraPreferences extends z.infer<typeof preferencesSchema> {
  toggleGrid: () => void;
  cycleTimer: () => void;
}

export function useCameraPreferences(): CameraPreferences {
  const [preferences, setPreferences] = useStoredState('camera.preferences', preferencesSchema, {
    hasGrid: false,
    timerSeconds: 0,
  });
  const nextTimerSeconds =
    TIMER_CHOICES_SECONDS.find(seconds => seconds > preferences.timerSeconds) ?? 0;
  return {
    ...preferences,
    toggleGrid: () => setPreferences({ ...preferences, hasGrid: !preferences.hasGrid }),
    cycleTimer: () => setPreferences({ ...preferences, timerSeconds: nextTimerSeconds }),
  };
}

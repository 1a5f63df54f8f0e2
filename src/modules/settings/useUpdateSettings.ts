import { useMutation } from '@tanstack/react-query';

import { type Settings, useSettingsStore } from './settingsStore';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const store = useSettingsStore();
  return useMutation({ mutationFn: store.getState().updateSettings }).mutate;
}

import { z } from 'zod';
import { createStore, type StoreApi, useStore } from 'zustand';

import { readStoredValue, writeStoredValue } from '@/database/storedValues';
import { createRequiredContext } from '@/hooks/createRequiredContext';
import { LANGUAGES } from '@/i18n/languages';
import type { KeyValueStore } from '@/ports/platform';
import { TEXT_SCALES } from '@/theme/typography';

export const SETTINGS_KEY = 'settings';
export const THEME_CHOICES = ['system', 'light', 'dark'] as const;

const settingsSchema = z.object({
  lang: z.enum(LANGUAGES).catch('hi'),
  theme: z.enum(THEME_CHOICES).catch('system'),
  textScale: z.literal(TEXT_SCALES).catch(1),
  districtCode: z.string().nullable().catch(null),
  hasOnboarded: z.boolean().catch(false),
});

export type Settings = z.infer<typeof settingsSchema>;

interface SettingsState {
  settings: Settings;
  updateSettings: (changes: Partial<Settings>) => Promise<void>;
}

export type SettingsStore = StoreApi<SettingsState>;

export async function readSettings(store: KeyValueStore): Promise<Settings> {
  return (await readStoredValue(store, SETTINGS_KEY, settingsSchema)) ?? settingsSchema.parse({});
}

export function createSettingsStore(store: KeyValueStore, settings: Settings): SettingsStore {
  return createStore<SettingsState>((setState, getState) => ({
    settings,
    updateSettings: changes => {
      setState({ settings: { ...getState().settings, ...changes } });
      return writeStoredValue(store, SETTINGS_KEY, getState().settings);
    },
  }));
}

export const [SettingsContext, useSettingsStore] =
  createRequiredContext<SettingsStore>('SettingsContext');

export function useSettings(): Settings {
  return useStore(useSettingsStore(), state => state.settings);
}

import { useMemo } from 'react';

import type { Option } from '@/components/ui';
import { DISTRICTS } from '@/domain/districts';

import { useSettings } from './settingsStore';

/** Every district in the user's language, with its other name so that either script finds it. */
export function useDistrictOptions(): Option<string>[] {
  const { lang } = useSettings();
  return useMemo(
    () =>
      DISTRICTS.map(district => ({
        value: district.code,
        label: district[lang],
        description: lang === 'hi' ? district.en : district.hi,
      })).sort((first, second) => (first.label < second.label ? -1 : 1)),
    [lang],
  );
}

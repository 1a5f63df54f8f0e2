import { useSettings } from '@/modules/settings';

import type { FormLanguage } from './types';

/** The language of a form's labels, which is the interface's. */
export function useFormLanguage(): FormLanguage {
  return useSettings().lang;
}

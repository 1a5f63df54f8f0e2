import ALargeSmall from 'lucide-react-native/icons/a-large-small';
import Languages from 'lucide-react-native/icons/languages';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { RowGroup } from '@/components/ui';
import { LANGUAGE_OPTIONS } from '@/i18n/languages';
import { THEME_CHOICES, useSettings, useUpdateSettings } from '@/modules/settings';
import { TEXT_SCALES } from '@/theme';

import { ChoiceRow } from './ChoiceRow';

const TEXT_SIZE_STEPS = [0, 1, 2, 3] as const;

export function DisplaySettings(): ReactElement {
  const { t } = useTranslation('settings');
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <RowGroup>
      <ChoiceRow
        icon={Languages}
        title={t('language')}
        options={LANGUAGE_OPTIONS}
        value={settings.lang}
        onChange={lang => updateSettings({ lang })}
      />
      <ChoiceRow
        icon={SunMoon}
        title={t('theme')}
        options={THEME_CHOICES.map(value => ({ value, label: t(`themes.${value}`) }))}
        value={settings.theme}
        onChange={theme => updateSettings({ theme })}
      />
      <ChoiceRow
        icon={ALargeSmall}
        title={t('textSize')}
        options={TEXT_SIZE_STEPS.map(step => ({
          value: TEXT_SCALES[step],
          label: t(`textSizes.${step}`),
        }))}
        value={settings.textScale}
        onChange={textScale => updateSettings({ textScale })}
      />
    </RowGroup>
  );
}

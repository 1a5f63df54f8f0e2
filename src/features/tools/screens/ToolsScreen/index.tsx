import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/ui';

export function ToolsScreen(): ReactElement {
  const { t } = useTranslation();
  return <Screen title={t('tabs.Tools')}>{null}</Screen>;
}

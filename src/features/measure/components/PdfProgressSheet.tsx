import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Button, Sheet } from '@/components/ui';
import { useTheme } from '@/theme';

import type { PlotSharing } from '../hooks/usePlotSharing';

/** Most PDFs are ready sooner, and the button's own spinner is enough. */
const SHOW_DELAY_MS = 1_000;

export function PdfProgressSheet({ sharing }: { sharing: PlotSharing }): ReactElement {
  const { t } = useTranslation(['measure', 'common']);
  const { colors } = useTheme();
  const { isComposing, cancelPdf } = sharing;
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    if (!isComposing) return;
    const timer = setTimeout(() => setIsSlow(true), SHOW_DELAY_MS);
    return () => {
      clearTimeout(timer);
      setIsSlow(false);
    };
  }, [isComposing]);

  return (
    <Sheet isVisible={isSlow} title={t('pdf.preparing')} onClose={cancelPdf} isPersistent>
      <ActivityIndicator size="large" color={colors.primary} />
      <Button variant="secondary" label={t('common:cancel')} onPress={cancelPdf} />
    </Sheet>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Skeleton } from '@/components/ui';
import { ProLockSheet, useEntitlement } from '@/modules/entitlements';
import { getPdfTool } from '@/modules/toolFlow';
import type { ScreenProps } from '@/navigation/types';

import { ToolIntroduction } from '../../components/ToolIntroduction';
import { ToolSteps } from '../../components/ToolSteps';

export function PdfToolScreen({
  navigation,
  route: { params },
}: ScreenProps<'PdfTool'>): ReactElement {
  const { t } = useTranslation('pdfTools');
  const { isPro, isLoaded } = useEntitlement();
  const tool = getPdfTool(params.tool);
  if (!tool.isPro || isPro) {
    // New parameters start the tool afresh.
    return <ToolSteps key={JSON.stringify(params)} tool={tool} initialInputs={params} />;
  }

  const title = t(`tools.${tool.id}.title`);
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoaded ? <ToolIntroduction tool={tool} /> : <Skeleton />}
      <ProLockSheet isVisible={isLoaded} featureName={title} onClose={navigation.goBack} />
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen, Skeleton } from '@/components/ui';
import { ProLockSheet, useEntitlement } from '@/modules/entitlements';

import { ToolIntroduction } from './ToolIntroduction';
import { type ToolFlowProps, ToolSteps } from './ToolSteps';

/** Runs the tool, or shows the lock sheet if it is a Pro tool that the user lacks. */
export function ToolFlow(props: ToolFlowProps): ReactElement {
  const { tool, initialInputs } = props;
  const navigation = useNavigation();
  const { t } = useTranslation(['pdfTools', 'imageTools']);
  const { isPro, isLoaded } = useEntitlement();
  if (!tool.isPro || isPro) {
    // New parameters start the tool afresh.
    return <ToolSteps key={JSON.stringify(initialInputs)} {...props} />;
  }

  const title = t(`${tool.textKey}.title`);
  return (
    <Screen title={title} onBack={navigation.goBack}>
      {isLoaded ? <ToolIntroduction tool={tool} /> : <Skeleton />}
      <ProLockSheet isVisible={isLoaded} featureName={title} onClose={navigation.goBack} />
    </Screen>
  );
}

import type { ReactElement } from 'react';

import type { PortalPurpose } from '../../routes';
import { ActiveRunPanel } from './ActiveRunPanel';
import type { Situation } from './describeSituation';
import { IdlePanel } from './IdlePanel';
import { RecordPanel } from './RecordPanel';
import { TablePanel } from './TablePanel';
import type { PanelProps } from './types';

interface PortalPanelProps extends PanelProps {
  situation: Situation;
  purpose: PortalPurpose;
}

/** Chooses the guidance and the actions under the portal. */
export function PortalPanel({ purpose, situation, ...props }: PortalPanelProps): ReactElement {
  if (props.portal.isRunActive) return <ActiveRunPanel {...props} />;
  if (purpose.kind === 'readTable') return <TablePanel {...props} />;
  const candidates = situation.kind === 'record' ? situation.candidates : [];
  if (purpose.kind === 'record')
    return <RecordPanel gataId={purpose.gataId} candidates={candidates} {...props} />;
  if (situation.kind === 'record')
    return <RecordPanel gataId={situation.gata.id} candidates={candidates} {...props} />;
  return <IdlePanel situation={situation} {...props} />;
}

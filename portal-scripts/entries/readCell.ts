import type { readCellScript } from '@contracts/portalScripts/lookups';

import { listVisible, normalizeText } from '../runtime/dom';
import type { ScriptHandler } from '../runtime/runScript';

export const handleCall: ScriptHandler<typeof readCellScript> = async ({ labels }) => {
  const labelCell = listVisible('td, th').find(cell => {
    const text = normalizeText(cell.textContent).toLowerCase();
    return !cell.querySelector('td') && labels.some(label => text.startsWith(label.toLowerCase()));
  });
  const valueCell = labelCell?.nextElementSibling;
  return valueCell ? normalizeText(valueCell.textContent) : null;
};

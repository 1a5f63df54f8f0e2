import { MIN_TOUCH_SIZE } from '@/theme/layout';

import { listVisibleElements } from './listVisibleElements';
import type { Finding } from './types';

const ROLES = ['button', 'checkbox', 'link', 'radio', 'slider', 'switch', 'tab'];
const CONTROL_SELECTOR = [
  'input',
  'textarea',
  'div[tabindex="0"]:not([role=presentation])',
  ...ROLES.map(role => `[role=${role}]`),
].join(',');

function checkControl(control: HTMLElement): Finding[] {
  const name = (control.ariaLabel || control.innerText).replace(/\s+/g, ' ').trim();
  const { offsetWidth, offsetHeight } = control;
  const subject = name || `${control.role ?? control.localName} ${offsetWidth}×${offsetHeight}`;
  const findings: Finding[] = [];
  if (name === '') findings.push({ kind: 'no accessible name', subject });
  if (Math.min(offsetWidth, offsetHeight) < MIN_TOUCH_SIZE)
    findings.push({
      kind: 'target under 48 dp',
      subject,
      detail: `${offsetWidth}×${offsetHeight}`,
    });
  return findings;
}

export function checkControls(): Finding[] {
  return listVisibleElements(CONTROL_SELECTOR).flatMap(checkControl);
}

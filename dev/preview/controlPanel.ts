import type { PermissionName, PermissionStatus } from '@/ports/permissions';
import type { PurchaseOutcome } from '@dev/standIns/FakeBilling';

import type { PreviewHandle } from './previewHandle';
import { SAMPLE_WALK } from './sampleWalk';

const PERMISSION_CHOICES: Record<PermissionName, PermissionStatus[]> = {
  location: ['requestable', 'granted', 'approximate', 'denied'],
  camera: ['requestable', 'granted', 'denied'],
  microphone: ['requestable', 'granted', 'denied'],
  notifications: ['requestable', 'granted', 'denied'],
};

const appWindow = (document.querySelector('iframe') as HTMLIFrameElement).contentWindow as Window;
const getApp = (): PreviewHandle => appWindow.sihadda;
const getElement = (id: string): HTMLInputElement =>
  document.getElementById(id) as HTMLInputElement;

function createPermissionControl(name: PermissionName): HTMLElement {
  const select = document.createElement('select');
  select.append(...PERMISSION_CHOICES[name].map(status => new Option(status)));
  select.onchange = () => {
    getApp().ports.permissions.statuses[name] = select.value as PermissionStatus;
    // The app checks its permissions again when it returns to the foreground.
    appWindow.document.dispatchEvent(new Event('visibilitychange'));
  };
  const label = document.createElement('label');
  label.append(`Permission: ${name}`, select);
  return label;
}

getElement('load-sample-data').onclick = () => getApp().loadSampleData();
getElement('receive-files').onclick = () => getApp().ports.receiveFiles();
getElement('erase-data').onclick = async () => {
  await getApp().ports.files.remove('');
  localStorage.clear();
  location.reload();
};
getElement('walk').onclick = () => {
  const cornerNumber = getApp().walkToNextCorner();
  getElement('walk-status').value = `Standing at corner ${cornerNumber} of ${SAMPLE_WALK.length}`;
};
getElement('lose-signal').onclick = () => {
  getApp().ports.location.setPosition(null);
  getElement('walk-status').value = 'No signal';
};
getElement('online').onchange = () =>
  getApp().ports.network.setOnline(getElement('online').checked);
getElement('store-available').onchange = () => {
  getApp().ports.billing.isAvailable = getElement('store-available').checked;
};
getElement('purchase-outcome').onchange = () => {
  getApp().ports.billing.outcome = getElement('purchase-outcome').value as PurchaseOutcome;
};
getElement('complete-payments').onclick = () => getApp().ports.billing.completePendingPayments();
getElement('device').append(
  ...(Object.keys(PERMISSION_CHOICES) as PermissionName[]).map(createPermissionControl),
);

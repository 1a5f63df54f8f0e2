import type { PlatformPorts } from '@/ports/platform';
import type { PortalPorts } from '@/ports/portals';
import { getScriptFileName } from '@contracts/portalScripts/protocol';
import type { ReplicaOptions } from '@dev/portalReplicas/base/replica';
import { StaffPortal } from '@dev/portalReplicas/staff/StaffPortal';

import { createRasterPrinter } from './createRasterPrinter';
import { createReplicaWebView } from './createReplicaWebView';

async function loadPortalScript(name: string): Promise<string> {
  const response = await fetch(`/document-worker/${getScriptFileName(name)}`);
  return response.text();
}

export function createPreviewPortalPorts({
  files,
}: PlatformPorts): PortalPorts & { replicaOptions: ReplicaOptions; staffPortal: StaffPortal } {
  const replicaOptions: ReplicaOptions = {};
  const staffPortal = new StaffPortal(replicaOptions);
  return {
    PortalWebView: createReplicaWebView(replicaOptions, staffPortal),
    loadPortalScript,
    htmlPrinter: createRasterPrinter(files),
    replicaOptions,
    staffPortal,
  };
}

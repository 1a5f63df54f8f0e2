import type { PortalPorts } from '@/ports/portals';
import { getScriptFileName } from '@contracts/portalScripts/protocol';
import type { ReplicaOptions } from '@dev/portalReplicas/base/replica';

import { createReplicaWebView } from './createReplicaWebView';

async function loadPortalScript(name: string): Promise<string> {
  const response = await fetch(`/document-worker/${getScriptFileName(name)}`);
  return response.text();
}

export function createPreviewPortalPorts(
  _platform: object,
): PortalPorts & { replicaOptions: ReplicaOptions } {
  const replicaOptions: ReplicaOptions = {};
  return { PortalWebView: createReplicaWebView(replicaOptions), loadPortalScript, replicaOptions };
}

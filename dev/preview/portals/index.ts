import type { PlatformPorts } from '@/ports/platform';
import type { PortalPorts } from '@/ports/portals';
import { getScriptFileName } from '@contracts/portalScripts/protocol';
import type { ReplicaOptions } from '@dev/portalReplicas/base/replica';

import { createRasterPrinter } from './createRasterPrinter';
import { createReplicaWebView } from './createReplicaWebView';

async function loadPortalScript(name: string): Promise<string> {
  const response = await fetch(`/document-worker/${getScriptFileName(name)}`);
  return response.text();
}

export function createPreviewPortalPorts({
  files,
}: PlatformPorts): PortalPorts & { replicaOptions: ReplicaOptions } {
  const replicaOptions: ReplicaOptions = {};
  return {
    PortalWebView: createReplicaWebView(replicaOptions),
    loadPortalScript,
    htmlPrinter: createRasterPrinter(files),
    replicaOptions,
  };
}

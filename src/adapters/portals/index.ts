import { Platform } from 'react-native';
import { MainBundlePath, readFile, readFileAssets } from 'react-native-fs';

import type { PortalPorts } from '@/ports/portals';
import { getScriptFileName } from '@contracts/portalScripts/protocol';

import { htmlPrinter } from './htmlPrinter';
import { PortalWebView } from './PortalWebView';

function loadPortalScript(name: string): Promise<string> {
  const assetPath = `document-worker/${getScriptFileName(name)}`;
  return Platform.OS === 'android'
    ? readFileAssets(assetPath)
    : readFile(`${MainBundlePath}/${assetPath}`);
}

export function createPortalPorts(_platform: object): PortalPorts {
  return { PortalWebView, loadPortalScript, htmlPrinter };
}

import type { downloadScript } from '@contracts/portalScripts/browser';

import { downloadFile } from '../browser/downloadFile';
import { getPageState } from '../browser/pageState';
import type { ScriptHandler } from '../runtime/runScript';

export const handleCall: ScriptHandler<typeof downloadScript> = async ({ url }) => {
  const { lastPost } = getPageState();
  const response =
    lastPost?.url === url ? fetch(url, { method: 'POST', body: lastPost.body }) : undefined;
  await downloadFile(url, response);
  return null;
};

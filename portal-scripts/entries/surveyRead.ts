import type { surveyReadScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { installSurveyHooks } from '../survey/installSurveyHooks';
import { isSameReading, readPage } from '../survey/readPage';
import { waitForControl } from '../survey/waiting';

export const handleCall: ScriptHandler<typeof surveyReadScript> = (
  { control: query, wait, locations, previousReading },
  { signal },
) => {
  installSurveyHooks();
  return waitForControl(query, { signal, wait }, (control, { isIdle }) => {
    const reading = readPage(locations, query, control);
    const isAwaitingChange = previousReading && !isIdle && isSameReading(reading, previousReading);
    return isAwaitingChange ? undefined : { status: 'read' as const, reading };
  });
};

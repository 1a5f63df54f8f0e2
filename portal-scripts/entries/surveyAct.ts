import type { ActInput, Obstacle, surveyActScript } from '@contracts/portalScripts/survey';

import type { ScriptHandler } from '../runtime/runScript';
import { enterValue, holdsValue, press, pressEnter } from '../survey/actions';
import { createObstacle, findControl, type FoundControl } from '../survey/controls';
import { installSurveyHooks } from '../survey/installSurveyHooks';
import { markMessagesStale } from '../survey/messages';
import { replayNativeDialogs } from '../survey/nativeDialogs';
import { isSameReading, readPage } from '../survey/readPage';
import { getSurveyState } from '../survey/surveyState';
import { waitForControl } from '../survey/waiting';
import { readFieldValue } from '../survey/widgets';

function findLostValue({ heldValues }: ActInput): Obstacle | undefined {
  for (const [heldIndex, { control: query, value }] of heldValues.entries()) {
    const field = findControl(query);
    const isHeld = field.status === 'found' ? holdsValue(field.element, value) : query.isOptional;
    if (isHeld) continue;
    const shownValue = field.status === 'found' ? readFieldValue(field.element) : '';
    return { ...createObstacle('valueRefused', shownValue), heldIndex };
  }
  return undefined;
}

function findChange(
  { precondition, control: query }: ActInput,
  control: FoundControl,
): Obstacle | undefined {
  if (!precondition) return undefined;
  const reading = readPage(precondition.locations, query, control);
  return isSameReading(reading, precondition.reading) ? undefined : createObstacle('pageChanged');
}

/** Forgets what earlier actions caused, so that what follows is this action's doing. */
function resetObservations({ confirms }: ActInput): void {
  getSurveyState().requestFailure = null;
  markMessagesStale();
  replayNativeDialogs(confirms);
}

export const handleCall: ScriptHandler<typeof surveyActScript> = async (
  input,
  { signal, emit },
) => {
  installSurveyHooks();
  const { action, value } = input;
  const context = { signal, wait: input.wait };
  const found = await waitForControl(input.control, context, control => ({
    status: 'ready' as const,
    control,
  }));
  if (found.status === 'obstacle') return found;
  const { control } = found;
  if (!control) return { status: 'done', matchCount: 0 };
  const obstacle = findLostValue(input) ?? findChange(input, control);
  if (obstacle) return obstacle;

  resetObservations(input);
  const done = { status: 'done', matchCount: control.matchCount } as const;
  if (value !== null && input.control.role !== 'button') {
    return (await enterValue(control.element, value, action === 'type', context)) ?? done;
  }
  emit('acting');
  if (action === 'submit') pressEnter(control.element);
  else press(control.element);
  return done;
};

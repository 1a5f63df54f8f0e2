import { maskNumbers } from '@/domain/portals/shownValues';
import type { RecordedAction } from '@contracts/portalScripts/survey';
import type { MacroStep, PortalMessage } from '@contracts/survey/macro';

import { isPress } from '../macro/steps';

const MAX_MESSAGE_COUNT = 20;

function isSameControl(first: MacroStep, second: MacroStep): boolean {
  return (
    first.action === second.action &&
    first.target.name === second.target.name &&
    first.target.index === second.target.index &&
    first.row?.text === second.row?.text
  );
}

/** Messages that differ only in numbers, such as a countdown's, are one. */
export function mergeMessages(messages: PortalMessage[]): PortalMessage[] {
  const messagesByText = new Map(messages.map(message => [maskNumbers(message.text), message]));
  return [...messagesByText.values()].slice(-MAX_MESSAGE_COUNT);
}

/** Of the edits to one field between two presses, only the last is a step. */
export function appendAction(steps: MacroStep[], action: RecordedAction): MacroStep[] {
  const step: MacroStep = {
    ...action,
    id: (steps[steps.length - 1]?.id ?? 0) + 1,
    binding: null,
    repeat: 'once',
    isIndexedByRow: false,
    hasRequest: false,
    messages: [],
  };
  const editsSincePress = isPress(step)
    ? []
    : steps.slice(steps.map(isPress).lastIndexOf(true) + 1);
  const earlierEdit = editsSincePress.find(edit => isSameControl(edit, step));
  if (!earlierEdit) return [...steps, step];
  // A dropdown may have closed by the time of a repeated event, and then lists no options.
  const options = step.options.length > 0 ? step.options : earlierEdit.options;
  return [
    ...steps.filter(other => other !== earlierEdit),
    { ...step, options, messages: earlierEdit.messages },
  ];
}

export function appendMessages(steps: MacroStep[], messages: PortalMessage[]): MacroStep[] {
  return steps.map((step, index) =>
    index === steps.length - 1
      ? { ...step, messages: mergeMessages([...step.messages, ...messages]) }
      : step,
  );
}

/** A request that follows an edit, such as a search or a dependent list, belongs to no press. */
export function appendRequest(steps: MacroStep[]): MacroStep[] {
  return steps.map((step, index) =>
    index === steps.length - 1 && isPress(step) ? { ...step, hasRequest: true } : step,
  );
}

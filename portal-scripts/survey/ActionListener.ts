import type { RecordedAction, RowCandidate } from '@contracts/portalScripts/survey';
import type { StepAction } from '@contracts/survey/macro';

import { listVisible } from '../runtime/dom';
import {
  type ControlDescription,
  describeControl,
  findPressedButton,
  listShortOptions,
  readPageAround,
} from './describeAction';
import { isEditingKey } from './keypad';
import { getSurveyState } from './surveyState';
import { readText } from './text';
import {
  CHECKBOX_SELECTOR,
  findDropdown,
  isRowSelector,
  listRadios,
  OPTION_PANEL_SELECTOR,
  OPTION_SELECTOR,
  RADIO_SELECTOR,
  readFieldValue,
  readRadioLabel,
  TEXTBOX_SELECTOR,
} from './widgets';

export const ACTION_EVENT_TYPES = ['mousedown', 'mouseup', 'click', 'input', 'change', 'keydown'];

/** Converts the user's input events into actions. It must see them before the page does. */
export class ActionListener {
  /** Described while it is closed, since its options may be drawn far from it. */
  private dropdown: { element: HTMLElement; description: ControlDescription } | null = null;
  private isSubmittingByEnter = false;

  constructor(
    private readonly rowCandidates: RowCandidate[],
    private readonly onAction: (action: RecordedAction) => void,
  ) {}

  handleEvent(event: Event): void {
    const element = event.target;
    if (!(element instanceof Element)) return;
    // Events that the page raises itself will be raised again in a replay.
    if (!event.isTrusted && !(event.type === 'change' && element === document.activeElement))
      return;
    if (this.handleDropdownEvent(event, element)) return;
    if (event.type === 'click') this.handleClick(element);
    else if (event.type === 'input' && element.matches(TEXTBOX_SELECTOR)) this.reportText(element);
    else if (event.type === 'change' && element instanceof HTMLSelectElement) {
      const description = this.describe(element, 'combobox');
      this.reportValue('choose', element, description, readFieldValue(element));
    } else if (isEnterKey(event) && element.matches(`input:is(${TEXTBOX_SELECTOR})`)) {
      this.reportPress('submit', element as HTMLElement);
      // The browser follows Enter with a click on the form's default button.
      this.isSubmittingByEnter = true;
      this.defer(() => (this.isSubmittingByEnter = false));
    }
  }

  /** Returns true if the event belongs to a custom dropdown. */
  private handleDropdownEvent(event: Event, element: Element): boolean {
    const option = element.closest(OPTION_SELECTOR);
    const isInPanel = option !== null || element.closest(OPTION_PANEL_SELECTOR) !== null;
    if (element.closest('select')) return false;
    const widget = isInPanel ? null : findDropdown(element);
    if (widget && widget !== this.dropdown?.element) {
      this.dropdown = { element: widget, description: this.describe(widget, 'combobox') };
    }
    if (!this.dropdown || (!widget && !isInPanel)) return false;

    const { element: field, description } = this.dropdown;
    // Libraries choose on different mouse events, and the app merges the repeats.
    if (option) this.reportValue('choose', field, description, readText(option));
    else if (isEnterKey(event)) {
      this.defer(() => this.reportValue('choose', field, description, readFieldValue(field)));
    }
    return true;
  }

  private handleClick(element: Element): void {
    const radio = element.closest<HTMLElement>(RADIO_SELECTOR);
    const checkbox = element.closest<HTMLElement>(CHECKBOX_SELECTOR);
    if (radio) return this.handleRadioClick(radio);
    if (checkbox) {
      const description = this.describe(checkbox, 'checkbox');
      const report = (): void =>
        this.reportValue('toggle', checkbox, description, readFieldValue(checkbox));
      // A native checkbox has its new state already; a custom one gets it from the page's handler.
      return checkbox instanceof HTMLInputElement ? report() : this.defer(report);
    }
    const button = findPressedButton(element, this.rowCandidates);
    if (!button || this.isSubmittingByEnter) return;
    if (isEditingKey(button)) this.handleKeypadClick();
    else this.reportPress('click', button);
  }

  private handleRadioClick(radio: HTMLElement): void {
    if (isRowSelector(radio)) return this.reportPress('click', radio);
    const [group = radio] = listRadios(radio);
    this.reportValue('choose', group, this.describe(group, 'radiogroup'), readRadioLabel(radio));
  }

  /** The keys are not steps: the text that they produce is. */
  private handleKeypadClick(): void {
    const fields = listVisible(TEXTBOX_SELECTOR);
    const valuesBefore = fields.map(readFieldValue);
    this.defer(() =>
      fields
        .filter((field, index) => readFieldValue(field) !== valuesBefore[index])
        .forEach(field => this.reportText(field)),
    );
  }

  private reportText(field: Element): void {
    const description = this.describe(field as HTMLElement, 'textbox');
    this.reportValue('type', field, description, readFieldValue(field));
  }

  private reportValue(
    action: StepAction,
    field: Element,
    description: ControlDescription,
    value: string,
  ): void {
    getSurveyState().editedFields.add(field);
    const options = action === 'choose' ? listShortOptions(field) : [];
    this.onAction({ action, ...description, value, options, shownTexts: [] });
  }

  private reportPress(action: 'click' | 'submit', control: HTMLElement): void {
    this.dropdown = null;
    this.onAction({
      action,
      ...this.describe(control, action === 'click' ? 'button' : 'textbox'),
      value: null,
      options: [],
      shownTexts: readPageAround(control, this.rowCandidates),
    });
  }

  private describe(
    control: HTMLElement,
    role: RecordedAction['target']['role'],
  ): ControlDescription {
    return describeControl(control, role, this.rowCandidates);
  }

  private defer(callback: () => void): void {
    getSurveyState().setTimeout(callback);
  }
}

function isEnterKey(event: Event): boolean {
  return event instanceof KeyboardEvent && event.key === 'Enter';
}

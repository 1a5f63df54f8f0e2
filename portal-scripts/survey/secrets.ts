import { listVisible } from '../runtime/dom';
import { findTopDialog } from './dialogs';
import { getSurveyState } from './surveyState';
import { readText } from './text';
import { listFieldLabels, TEXTBOX_SELECTOR } from './widgets';

const PASSWORD_WORDS = /passw|passcode|pwd|\bm?pin\b(?!\s*code)|पासवर्ड|कूटशब्द|पिन(?!\s*कोड)/i;
const CHALLENGE_WORDS =
  /capt?cha|(^|[^a-z]|txt)otp|otp([^a-z]|$)|one.?time|(security|verification).?code|क[ैे]प्चा|ओ\.?\s?टी\.?\s?पी|(सुरक्षा|सत्यापन) कोड/i;
const CAPTCHA_WIDGET_SELECTOR =
  ':is(img, canvas):is([src*=captcha i]:not([src^="data:"]), [id*=captcha i], [alt*=captcha i], [class*=captcha i]), iframe[src*=captcha i]:not([src*=invisible])';
const HINT_ATTRIBUTES = [
  'id',
  'name',
  'placeholder',
  'title',
  'autocomplete',
  'formcontrolname',
  'class',
];

export type Secret = 'login' | 'captcha';

/** Judges by attributes and labels alone. A secret field's value is never accessed. */
function classifyField(field: HTMLElement): Secret | null {
  const { passwordFields } = getSurveyState();
  if (field.matches('[type=password]')) passwordFields.add(field);
  const hints = HINT_ATTRIBUTES.map(attribute => field.getAttribute(attribute) ?? '');
  const description = [...hints, ...listFieldLabels(field)].join(' ');
  if (CHALLENGE_WORDS.test(description)) return 'captcha';
  const isMasked = /disc|circle|square/.test(
    getComputedStyle(field).getPropertyValue('-webkit-text-security'),
  );
  return passwordFields.has(field) || isMasked || PASSWORD_WORDS.test(description) ? 'login' : null;
}

/** `login` if the page asks for a password; `captcha` if it asks for a captcha or an OTP. */
export function findSecret(): Secret | null {
  const fields = listVisible(TEXTBOX_SELECTOR);
  const secrets = fields.map(classifyField);
  if (secrets.includes('login')) return 'login';
  const dialog = findTopDialog();
  const isChallenge =
    secrets.includes('captcha') ||
    listVisible(CAPTCHA_WIDGET_SELECTOR).length > 0 ||
    fields.filter(field => field.getAttribute('maxlength') === '1').length >= 4 ||
    (fields.some(field => dialog?.contains(field)) &&
      CHALLENGE_WORDS.test(dialog ? readText(dialog) : ''));
  return isChallenge ? 'captcha' : null;
}

import { listVisible } from '../runtime/dom';

const CAPTCHA_SELECTOR = ['id', 'name', 'placeholder', 'formcontrolname']
  .map(attribute => `input[${attribute}*="captcha" i]`)
  .join(',');
const DIALOG_SELECTOR = '.swal2-popup, .modal';

export function findCaptchaField(root: ParentNode = document): HTMLElement | undefined {
  return listVisible(CAPTCHA_SELECTOR, root)[0];
}

export function findDialog(): HTMLElement | undefined {
  return listVisible(DIALOG_SELECTOR)[0];
}

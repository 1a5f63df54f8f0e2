import type { AppError } from '@/domain/AppError';
import { normalizeDigits } from '@/domain/numbers';
import { formatByteSize } from '@/i18n/quantities';
import { MAX_SHARE_PIN_LENGTH, SHARE_PIN_PATTERN } from '@contracts/shareAccess';

import type { DownloadedShare, ViewerFile } from './downloadShare';
import { createElement, createIcon, type IconName } from './elements';
import { type Catalogue, describeError, interpolate } from './text';

const REFUSAL_ICONS = {
  shareLocked: 'lock',
  shareDisabled: 'lock',
  shareExpired: 'clock',
  shareRevoked: 'alert',
  shareNotFound: 'alert',
  shareLinkInvalid: 'alert',
} satisfies Record<string, IconName>;

function isRefusal(kind: string): kind is keyof typeof REFUSAL_ICONS {
  return kind in REFUSAL_ICONS;
}

export function renderProgress({ shares }: Catalogue, fraction: number): HTMLElement {
  return createElement(
    'section',
    { className: 'card panel' },
    createIcon('download'),
    createElement('h1', {}, shares.viewer.opening),
    createElement('progress', { value: fraction, ariaLabel: shares.viewer.opening }),
  );
}

export function renderPinForm(
  catalogue: Catalogue,
  error: AppError,
  onSubmit: (pin: string) => void,
): HTMLElement {
  const { common, shares } = catalogue;
  const input = createElement('input', {
    inputMode: 'numeric',
    ariaLabel: shares.pin.label,
    maxLength: MAX_SHARE_PIN_LENGTH,
    autocomplete: 'off',
  });
  const alert = createElement(
    'p',
    {},
    error.kind === 'sharePinIncorrect' ? describeError(catalogue, error) : null,
  );
  alert.setAttribute('role', 'alert');

  function handleSubmit(event: Event): void {
    event.preventDefault();
    const pin = normalizeDigits(input.value).trim();
    if (SHARE_PIN_PATTERN.test(pin)) onSubmit(pin);
    else alert.textContent = shares.pin.invalid;
  }

  return createElement(
    'form',
    { className: 'card panel', onsubmit: handleSubmit },
    createIcon('lock'),
    createElement('h1', {}, shares.pin.title),
    createElement('p', {}, shares.errors.sharePinRequired),
    createElement('label', {}, shares.pin.label, input),
    alert,
    createElement('button', { className: 'button primary' }, common.open),
  );
}

export function renderFailure(
  catalogue: Catalogue,
  error: AppError,
  onRetry: () => void,
): HTMLElement {
  const { common, shares } = catalogue;
  const { kind } = error;
  const icon = isRefusal(kind) ? REFUSAL_ICONS[kind] : 'alert';
  const isRetryable = !isRefusal(kind) || icon === 'lock';
  return createElement(
    'section',
    { className: 'card panel warning' },
    createIcon(icon),
    createElement('h1', {}, isRefusal(kind) ? shares.refusals[kind] : common.errorTitle),
    createElement('p', {}, describeError(catalogue, error)),
    isRetryable
      ? createElement('button', { className: 'button', onclick: onRetry }, common.retry)
      : null,
  );
}

function renderPreview({ name, mimeType, url, text }: ViewerFile): HTMLElement | null {
  if (text !== null) return createElement('pre', {}, text);
  if (mimeType.startsWith('image/'))
    return createElement('img', { loading: 'lazy', alt: name, src: url });
  if (mimeType.startsWith('audio/')) return createElement('audio', { controls: true, src: url });
  return null;
}

function renderFile({ common, shares }: Catalogue, file: ViewerFile): HTMLElement {
  const link = { className: 'button', href: file.url };
  return createElement(
    'article',
    { className: 'card' },
    renderPreview(file),
    createElement(
      'div',
      { className: 'file-row' },
      createElement(
        'div',
        { className: 'file-name' },
        createElement('h2', {}, file.name),
        createElement('p', {}, formatByteSize(file.sizeBytes)),
      ),
      createElement(
        'div',
        { className: 'file-actions' },
        file.mimeType === 'application/pdf' && navigator.pdfViewerEnabled
          ? createElement('a', { ...link, target: '_blank' }, common.open)
          : null,
        createElement('a', { ...link, download: file.name }, shares.page.download),
      ),
    ),
  );
}

export function renderContent(
  catalogue: Catalogue,
  { share, title, files }: DownloadedShare,
): HTMLElement[] {
  const { shares } = catalogue;
  const date = new Date(share.endsAt).toLocaleDateString('en-GB');
  const details = [
    share.senderName && interpolate(shares.from, { name: share.senderName }),
    interpolate(shares.until, { date }),
  ];
  return [
    createElement(
      'div',
      {},
      createElement('h1', {}, title),
      createElement('p', {}, details.filter(Boolean).join(' · ')),
    ),
    ...(files.length > 0
      ? files.map(file => renderFile(catalogue, file))
      : [createElement('p', {}, shares.page.appOnly)]),
  ];
}

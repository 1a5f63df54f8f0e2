import { AppError } from '@/domain/AppError';
import { findShareLink, formatAppLink } from '@contracts/shareAccess';

import { createShareDownloader, type DownloadedShare } from './downloadShare';
import { createElement } from './elements';
import { CATALOGUES, type ViewerLanguage } from './text';
import { renderContent, renderFailure, renderPinForm, renderProgress } from './views';

type ViewerState =
  | { phase: 'loading'; fraction: number }
  | { phase: 'failed'; error: AppError; pin: string | null }
  | { phase: 'ready'; content: DownloadedShare };

function startViewer(): void {
  const link = findShareLink(location.href);
  const download =
    link && createShareDownloader(link, fraction => render({ phase: 'loading', fraction }));
  let language: ViewerLanguage = 'hi';

  async function openLink(pin: string | null): Promise<void> {
    render({ phase: 'loading', fraction: 0 });
    try {
      if (!download) throw new AppError('shareLinkInvalid', 'The address has no share id or key.');
      render({ phase: 'ready', content: await download(pin) });
    } catch (cause) {
      const error = cause instanceof AppError ? cause : new AppError('unknown', String(cause));
      render({ phase: 'failed', error, pin });
    }
  }

  function renderState(state: ViewerState): HTMLElement[] {
    const catalogue = CATALOGUES[language];
    if (state.phase === 'loading') return [renderProgress(catalogue, state.fraction)];
    if (state.phase === 'ready') return renderContent(catalogue, state.content);
    const { error } = state;
    if (error.kind === 'sharePinRequired' || error.kind === 'sharePinIncorrect')
      return [renderPinForm(catalogue, error, openLink)];
    // The PIN that caused a lock is wrong, and sending it again would spend an attempt.
    const isLocked = error.kind === 'shareLocked' || error.kind === 'shareDisabled';
    return [renderFailure(catalogue, error, () => openLink(isLocked ? null : state.pin))];
  }

  function render(state: ViewerState): void {
    const { common, shares } = CATALOGUES[language];
    const switchLanguage = (): void => {
      language = language === 'hi' ? 'en' : 'hi';
      render(state);
    };
    const header = createElement(
      'header',
      {},
      createElement('strong', {}, common.appName),
      createElement(
        'button',
        { className: 'button', onclick: switchLanguage },
        shares.page.otherLanguage,
      ),
    );
    const footer = createElement(
      'footer',
      {},
      link
        ? createElement(
            'a',
            { className: 'button', href: formatAppLink(link) },
            shares.page.openInApp,
          )
        : null,
      createElement('p', {}, shares.page.notice),
    );
    document.documentElement.lang = language;
    document.body.textContent = '';
    document.body.append(header, createElement('main', {}, ...renderState(state), footer));
    document.querySelector('input')?.focus();
  }

  void openLink(null);
}

startViewer();

import express, { type Router } from 'express';

import { VIEWER_PATH } from '@contracts/shareAccess';

const CONTENT_SECURITY_POLICY = [
  "default-src 'none'",
  "script-src 'self'",
  "style-src 'self'",
  "font-src 'self'",
  "connect-src 'self'",
  'img-src blob:',
  'media-src blob:',
  "base-uri 'none'",
  "form-action 'none'",
  "frame-ancestors 'none'",
  "require-trusted-types-for 'script'",
].join('; ');

const HEADERS = {
  'Content-Security-Policy': CONTENT_SECURITY_POLICY,
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex',
};

/** Every share gets the same page, so a messaging app's link preview learns nothing. */
export function addViewerPage(router: Router, viewerDirectory: string): void {
  router.use(
    `/${VIEWER_PATH}`,
    (_request, response, next) => {
      response.set(HEADERS);
      next();
    },
    express.static(viewerDirectory),
  );
  router.get(`/${VIEWER_PATH}/:shareId`, (_request, response) =>
    response.sendFile('index.html', { root: viewerDirectory }),
  );
}

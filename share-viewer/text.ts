import type { AppError } from '@/domain/AppError';
import { common as commonEn } from '@/i18n/en/common';
import { shares as sharesEn } from '@/i18n/en/shares';
import { common as commonHi } from '@/i18n/hi/common';
import { shares as sharesHi } from '@/i18n/hi/shares';

/** The page uses the app's catalogues, without the app's translation library. */
export const CATALOGUES = {
  hi: { common: commonHi, shares: sharesHi },
  en: { common: commonEn, shares: sharesEn },
};

export type ViewerLanguage = keyof typeof CATALOGUES;
export type Catalogue = (typeof CATALOGUES)[ViewerLanguage];

export function interpolate(template: string, values: Record<string, string | number>): string {
  return template.replace(/{{(\w+)}}/g, (_placeholder, name: string) => String(values[name]));
}

export function describeError({ common, shares }: Catalogue, error: AppError): string {
  const messages: Record<string, string> = { ...shares.errors, offline: common.errors.offline };
  return interpolate(messages[error.kind] ?? shares.page.failed, error.details);
}

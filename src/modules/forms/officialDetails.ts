import type { Profile } from '@/modules/profile';

import type { FormLanguage } from './types';

const DEFAULT_POST = { hi: 'लेखपाल', en: 'Lekhpal' };
const HALKA_LABEL = { hi: 'हल्का', en: 'Halka' };
const TEHSIL_LABEL = { hi: 'तहसील', en: 'Tehsil' };

/** The line printed under the official's name: post, halka and tehsil. */
export function describeOfficial({ post, halka, tehsil }: Profile, language: FormLanguage): string {
  const isDefaultPost = post === '' || Object.values(DEFAULT_POST).includes(post);
  return [
    isDefaultPost ? DEFAULT_POST[language] : post,
    halka && `${HALKA_LABEL[language]} ${halka}`,
    tehsil && `${TEHSIL_LABEL[language]} ${tehsil}`,
  ]
    .filter(Boolean)
    .join(', ');
}

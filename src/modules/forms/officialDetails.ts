import { createSignatureSvg, type Signature } from '@/domain/signature';
import type { Language } from '@/i18n/languages';
import { createSignatureGrid } from '@/modules/documents/blocks';
import type { Profile } from '@/modules/profile';
import type { Content } from '@contracts/documentWorker/layoutContent';

const DEFAULT_POST = { hi: 'लेखपाल', en: 'Lekhpal' };
const HALKA_LABEL = { hi: 'हल्का', en: 'Halka' };
const TEHSIL_LABEL = { hi: 'तहसील', en: 'Tehsil' };

/** The line printed under the official's name: post, halka and tehsil. */
export function describeOfficial({ post, halka, tehsil }: Profile, language: Language): string {
  const isDefaultPost = post === '' || Object.values(DEFAULT_POST).includes(post);
  return [
    isDefaultPost ? DEFAULT_POST[language] : post,
    halka && `${HALKA_LABEL[language]} ${halka}`,
    tehsil && `${TEHSIL_LABEL[language]} ${tehsil}`,
  ]
    .filter(Boolean)
    .join(', ');
}

/** Without `signature`, the space above the name is left for a pen. */
export function createOfficialSignature(
  profile: Profile,
  language: Language,
  signature: Signature | null,
): Content {
  const signatureSvg = signature ? createSignatureSvg(signature) : undefined;
  return createSignatureGrid([
    { name: profile.name, detail: describeOfficial(profile, language), signatureSvg },
  ]);
}

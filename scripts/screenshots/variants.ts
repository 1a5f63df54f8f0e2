import type { SessionOptions } from '@dev/node/openPreviewSession';

export type ColorScheme = 'light' | 'dark';

export interface Variant {
  name: string;
  colorScheme: ColorScheme;
}

/** Variants that differ only in colour, which one run of a scenario captures together. */
export interface Layout extends Pick<SessionOptions, 'settings'> {
  width?: number;
  variants: Variant[];
}

const LAYOUTS = (['hi', 'en'] as const).flatMap((lang): Layout[] => [
  {
    settings: { lang },
    variants: [
      { name: `${lang}.light`, colorScheme: 'light' },
      { name: `${lang}.dark`, colorScheme: 'dark' },
    ],
  },
  {
    settings: { lang, textScale: 1.5 },
    width: 320,
    variants: [{ name: `${lang}.large`, colorScheme: 'light' }],
  },
]);

const VARIANT_NAMES = LAYOUTS.flatMap(({ variants }) => variants.map(({ name }) => name));

export function selectLayouts(variantNames: string[] = VARIANT_NAMES): Layout[] {
  const unknownName = variantNames.find(name => !VARIANT_NAMES.includes(name));
  if (unknownName)
    throw new Error(`Unknown variant "${unknownName}". Use: ${VARIANT_NAMES.join(', ')}`);
  return LAYOUTS.map(layout => ({
    ...layout,
    variants: layout.variants.filter(({ name }) => variantNames.includes(name)),
  })).filter(({ variants }) => variants.length > 0);
}

export const LENGTH_UNITS = [
  'metre',
  'foot',
  'yard',
  'kadi',
  'gunterJarib',
  'gattha',
  'shahjahaniJarib',
] as const;

export type LengthUnit = (typeof LENGTH_UNITS)[number];

/** A kadi is 1/100 of the Gunter jarib; a gattha is 1/20 of the Shahjahani jarib. */
export const LENGTH_UNIT_M: Record<LengthUnit, number> = {
  metre: 1,
  foot: 0.3048,
  yard: 0.9144,
  kadi: 0.201168,
  gunterJarib: 20.1168,
  gattha: 2.5146,
  shahjahaniJarib: 50.292,
};

export function convertToMetres(value: number, unit: LengthUnit): number {
  return value * LENGTH_UNIT_M[unit];
}

export function convertFromMetres(lengthM: number, unit: LengthUnit): number {
  return lengthM / LENGTH_UNIT_M[unit];
}

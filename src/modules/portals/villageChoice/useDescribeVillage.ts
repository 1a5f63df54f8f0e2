import { findDistrict } from '@/domain/districts';
import { useSettings } from '@/modules/settings';
import type { CodedVillage } from '@/modules/villages';

/** Returns the function that gives a village's tehsil and district. */
export function useDescribeVillage(): (village: CodedVillage) => string {
  const { lang } = useSettings();
  return ({ tehsilName, districtCode }) =>
    [tehsilName, findDistrict(districtCode)?.[lang]].filter(Boolean).join(', ');
}

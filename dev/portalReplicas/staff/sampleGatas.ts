import type { PassKind } from '@contracts/api/entitlements';
import type { GataRow } from '@contracts/survey/gatas';

export const SAMPLE_EMPLOYEE_CODE = 'E1042';
export const SAMPLE_CROPS = ['गेहूँ', 'सरसों', 'चना', 'आलू', 'मटर', 'गन्ना'];
const SOURCES = ['नहर', 'नलकूप', 'तालाब'];
const HOLDERS = ['खातेदार क', 'खातेदार ख', 'खातेदार ग', 'खातेदार घ'];
const SHARES_BY_HOLDER_COUNT = [
  ['1'],
  ['1/3', '2/3'],
  ['1/2', '1/6', '1/3'],
  ['1/8', '3/8', '1/4', '1/4'],
];
const NUMBER_SUFFIXES = ['', '', '/1', '', 'क', '', '/2', 'मि'];
/** The gata at this index repeats the number of the one before it. */
const SHARED_NUMBER_INDEX = 8;

export interface SampleGata {
  no: string;
  code: string;
  area: number;
  holders: string[];
  photoCount: number;
}

function getItem<Item>(items: Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function getGataNumber(index: number): string {
  if (index === SHARED_NUMBER_INDEX) return getGataNumber(index - 1);
  return `${index + 1}${getItem(NUMBER_SUFFIXES, index)}`;
}

/** The same for every call. The numbers include prefixes of one another, such as 1, 10 and 12. */
export function createSampleGatas(count: number): SampleGata[] {
  return Array.from({ length: count }, (_, index) => ({
    no: getGataNumber(index),
    code: `120241${String(index + 1).padStart(4, '0')}000012`,
    area: (60 + ((index * 37) % 90)) / 100,
    holders: HOLDERS.slice(0, getItem([2, 1, 3, 2, 4], index)),
    photoCount: getItem([2, 3, 1], index),
  }));
}

function listCropRows({ no, code }: SampleGata, index: number): GataRow[] {
  return Array.from({ length: getItem([2, 1, 1, 3, 1], index) }, (_, rowIndex) => {
    const isIrrigated = (index + rowIndex) % 3 !== 1;
    const values = {
      crop: getItem(SAMPLE_CROPS, index + rowIndex),
      area: String((10 + ((index * 7 + rowIndex * 5) % 11)) / 100),
      सिंचित: isIrrigated ? 'हाँ' : 'नहीं',
      साधन: isIrrigated ? getItem(SOURCES, index) : '',
      टिप्पणी: index % 4 === 2 ? '' : 'मौके पर देखा',
    };
    return { no, code, values };
  });
}

function listHolderRows({ no, holders }: SampleGata): GataRow[] {
  const shares = getItem(SHARES_BY_HOLDER_COUNT, holders.length - 1);
  return holders.map((holder, index) => ({
    no,
    code: null,
    values: { holder, share: getItem(shares, index) },
  }));
}

/** A list for the first `count` gatas of the replicas. Its first gata is the one to record. */
export function createSampleList(passKind: PassKind, count: number): GataRow[] {
  return createSampleGatas(count).flatMap((gata, index) => {
    if (passKind === 'survey') return listCropRows(gata, index);
    if (passKind === 'reviewer') return { no: gata.no, code: gata.code, values: {} };
    // The ansh form finds a gata by its number alone.
    return index === SHARED_NUMBER_INDEX ? [] : listHolderRows(gata);
  });
}

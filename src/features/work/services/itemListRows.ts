import { isSameDay } from 'date-fns/isSameDay';

import type { Item, ItemKind } from '@/database/schema/items';

export const TILES_PER_ROW = 3;

export const ITEM_FILTERS = {
  photos: ['photo'],
  measurements: ['measurement'],
  documents: ['scan', 'pdf', 'portalPdf', 'report', 'familyTree'],
  visits: ['visit'],
  notes: ['note', 'voice'],
} as const satisfies Record<string, ItemKind[]>;

export type ItemFilterName = keyof typeof ITEM_FILTERS;

interface CardRow {
  key: string;
  isFirst: boolean;
  isLast: boolean;
}

export type ItemListRow =
  | { type: 'day'; key: string; date: Date }
  | ({ type: 'tiles'; items: Item[] } & CardRow)
  | ({ type: 'item'; item: Item } & CardRow);

function createDayRows(date: Date, dayItems: Item[]): ItemListRow[] {
  const photos = dayItems.filter(item => item.kind === 'photo');
  const otherItems = dayItems.filter(item => item.kind !== 'photo');
  const tileRowCount = Math.ceil(photos.length / TILES_PER_ROW);
  const dayKey = date.toDateString();
  return [
    { type: 'day', key: dayKey, date },
    ...Array.from({ length: tileRowCount }, (_, rowIndex): ItemListRow => ({
      type: 'tiles',
      key: `${dayKey} ${rowIndex}`,
      items: photos.slice(rowIndex * TILES_PER_ROW, (rowIndex + 1) * TILES_PER_ROW),
      isFirst: rowIndex === 0,
      isLast: rowIndex === tileRowCount - 1,
    })),
    ...otherItems.map((item, itemIndex): ItemListRow => ({
      type: 'item',
      key: item.id,
      item,
      isFirst: itemIndex === 0,
      isLast: itemIndex === otherItems.length - 1,
    })),
  ];
}

/** Groups items, which are sorted by date, under day headings: photos as tiles, then the rest. */
export function createItemListRows(items: Item[]): ItemListRow[] {
  const days: { date: Date; items: Item[] }[] = [];
  for (const item of items) {
    const lastDay = days.at(-1);
    if (lastDay && isSameDay(lastDay.date, item.createdAt)) lastDay.items.push(item);
    else days.push({ date: item.createdAt, items: [item] });
  }
  return days.flatMap(day => createDayRows(day.date, day.items));
}

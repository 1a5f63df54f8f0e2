import Fraction from 'fraction.js';

import { formatShare, getShareAreaM2 } from '@/domain/ansh';
import { formatBighaNotation } from '@/domain/units';
import { createI18n } from '@/i18n/createI18n';
import type { Language } from '@/i18n/languages';
import {
  CONTENT_WIDTH,
  createDataTable,
  createNotice,
  type DataTable,
} from '@/modules/documents/blocks';
import { createUnitFormatter } from '@/modules/units/createUnitFormatter';
import type { Content } from '@contracts/documentWorker/layoutContent';

import { describeRelation, distributeFamilyTree, getTotalAreaM2 } from './describeFamilyTree';
import { drawFamilyTree } from './drawFamilyTree';
import type { FamilyTree } from './familyTreeService';

/** In points: a page less its margins, title block and footer. */
const MAX_DRAWING_HEIGHT = 640;

/** The chart of the tree, a table of the holders' shares and areas, and a caution. No heading. */
export function createFamilyTreeBlocks(tree: FamilyTree, language: Language): Content {
  const i18n = createI18n(language);
  const t = i18n.getFixedT(language, 'calculators');
  const units = createUnitFormatter(i18n.getFixedT(language, 'units'), tree.bighaM2);
  const { rows, unallocatedShare, unallocatedAreaM2 } = distributeFamilyTree(tree);
  const totalAreaM2 = getTotalAreaM2(tree);
  const drawing = drawFamilyTree(t, rows);

  const formatShareCells = (share: Fraction, areaM2: number | null): string[] =>
    areaM2 === null || totalAreaM2 === null
      ? [formatShare(share)]
      : [
          formatShare(share),
          units.formatArea(areaM2, 'hectare'),
          formatBighaNotation(getShareAreaM2(totalAreaM2, share), tree.bighaM2),
        ];
  const areaColumns: DataTable['columns'] = [
    { title: t('familyTree.area'), width: 'auto', alignment: 'right' },
    { title: t('familyTree.bighaNotation'), width: 'auto', alignment: 'right' },
  ];
  const holderRows = rows
    .filter(row => row.isHolder)
    .map(({ member, share, areaM2 }) => [
      member.name,
      describeRelation(t, tree.members, member),
      ...formatShareCells(share, areaM2),
    ]);
  const unallocatedRow = [
    t('familyTree.unallocated'),
    '',
    ...formatShareCells(unallocatedShare, unallocatedAreaM2),
  ];

  return [
    {
      svg: drawing.svg,
      fit: [Math.min(drawing.width, CONTENT_WIDTH), MAX_DRAWING_HEIGHT],
      alignment: 'center',
      margin: [0, 0, 0, 6],
    },
    createDataTable({
      columns: [
        { title: t('familyTree.name') },
        { title: t('familyTree.relation') },
        { title: t('familyTree.share'), width: 'auto', alignment: 'right' },
        ...(totalAreaM2 === null ? [] : areaColumns),
      ],
      rows: unallocatedShare.gt(0) ? [...holderRows, unallocatedRow] : holderRows,
      totals: [t('familyTree.total'), '', ...formatShareCells(new Fraction(1), totalAreaM2)],
    }),
    createNotice(
      totalAreaM2 === null
        ? t('familyTree.caution')
        : `${t('familyTree.caution')} ${units.formatBighaDefinition()}`,
    ),
  ];
}

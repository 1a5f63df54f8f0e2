import Fraction from 'fraction.js';

import { formatShare, type RecordedArea } from '@/domain/ansh';
import { formatBiswansiCount } from '@/domain/units';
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

import { describeRelation, distributeFamilyTree, getTotalArea } from './describeFamilyTree';
import { drawFamilyTree } from './drawFamilyTree';
import type { FamilyTree } from './familyTreeService';

/** In points: a page less its margins, title block and footer. */
const MAX_DRAWING_HEIGHT = 640;

/** The chart of the tree, a table of the holders' shares and areas, and a caution. No heading. */
export function createFamilyTreeBlocks(tree: FamilyTree, language: Language): Content {
  const i18n = createI18n(language);
  const t = i18n.getFixedT(language, 'calculators');
  const units = createUnitFormatter(i18n.getFixedT(language, 'units'), tree.bighaM2);
  const { rows, unallocatedShare, unallocatedArea } = distributeFamilyTree(tree);
  const totalArea = getTotalArea(tree);
  const drawing = drawFamilyTree(t, rows);

  const formatShareCells = (share: Fraction, area: RecordedArea | null): string[] =>
    area
      ? [
          formatShare(share),
          units.formatArea(area.areaM2, 'hectare'),
          formatBiswansiCount(area.biswansiCount),
        ]
      : [formatShare(share)];
  const areaColumns: DataTable['columns'] = [
    { title: t('familyTree.area'), width: 68, alignment: 'right' },
    { title: t('familyTree.bighaNotation'), width: 104, alignment: 'right' },
  ];
  const holderRows = rows
    .filter(row => row.isHolder)
    .map(({ member, share, area }) => [
      member.name,
      describeRelation(t, tree.members, member),
      ...formatShareCells(share, area),
    ]);
  const unallocatedRow = [
    t('familyTree.unallocated'),
    '',
    ...formatShareCells(unallocatedShare, unallocatedArea),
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
        { title: t('familyTree.share'), width: 44, alignment: 'right' },
        ...(totalArea === null ? [] : areaColumns),
      ],
      rows: unallocatedShare.gt(0) ? [...holderRows, unallocatedRow] : holderRows,
      totals: [t('familyTree.total'), '', ...formatShareCells(new Fraction(1), totalArea)],
    }),
    createNotice(
      totalArea === null
        ? t('familyTree.caution')
        : `${t('familyTree.caution')} ${units.formatBighaDefinition()}`,
    ),
  ];
}

import { formatShare } from '@/domain/ansh';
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

import { distributeFamilyTree, getTotalAreaM2, listShareHolders } from './describeFamilyTree';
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

  const formatAreaCells = (areaM2: number | null): string[] =>
    areaM2 === null ? [] : [units.formatArea(areaM2, 'hectare'), units.formatArea(areaM2, 'bigha')];
  const areaColumns: DataTable['columns'] = [
    { title: t('familyTree.area'), width: 'auto', alignment: 'right' },
    { title: units.getUnitName('bigha'), width: 'auto', alignment: 'right' },
  ];
  const holderRows = listShareHolders(t, tree).map(({ name, relation, share, areaM2 }) => [
    name,
    relation,
    share,
    ...formatAreaCells(areaM2),
  ]);
  const unallocatedRow = [
    t('familyTree.unallocated'),
    '',
    formatShare(unallocatedShare),
    ...formatAreaCells(unallocatedAreaM2),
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
      totals: [t('familyTree.total'), '', '1', ...formatAreaCells(totalAreaM2)],
    }),
    createNotice(
      totalAreaM2 === null
        ? t('familyTree.caution')
        : `${t('familyTree.caution')} ${units.formatBighaDefinition()}`,
    ),
  ];
}

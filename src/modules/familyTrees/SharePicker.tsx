import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Calculator from 'lucide-react-native/icons/calculator';
import ChartPie from 'lucide-react-native/icons/chart-pie';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow, Sheet } from '@/components/ui';
import { ITEM_ICONS, useItems } from '@/modules/items';
import { useServices } from '@/modules/services';
import { useBighaM2 } from '@/modules/units';

import { listShareHolders, type ShareHolder } from './describeFamilyTree';
import { getFamilyTree } from './familyTreeService';
import { useCalculatorTree } from './useCalculatorTree';

const MAX_LISTED_TREE_COUNT = 50;

interface SharePickerProps {
  isVisible: boolean;
  /** This work file's trees are listed first. */
  workFileId?: string | null;
  onSelect: (holders: ShareHolder[]) => void;
  onClose: () => void;
}

/** A sheet that offers the tree in the ansh calculator and the saved ones. It closes on selection. */
export function SharePicker({
  isVisible,
  workFileId,
  onSelect,
  onClose,
}: SharePickerProps): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  const selectHolders = (holders: ShareHolder[]): void => {
    onClose();
    onSelect(holders);
  };
  const openCalculator = (): void => {
    onClose();
    navigation.navigate('Ansh', { workFileId: workFileId ?? undefined, mode: 'familyTree' });
  };
  return (
    <Sheet isVisible={isVisible} title={t('sharePicker.title')} onClose={onClose} isFlush>
      <TreeRows workFileId={workFileId} onSelect={selectHolders} />
      <ListRow
        icon={Calculator}
        tone="info"
        title={t('sharePicker.openCalculator')}
        subtitle={t('sharePicker.openCalculatorHint')}
        onPress={openCalculator}
      />
    </Sheet>
  );
}

function TreeRows({
  workFileId,
  onSelect,
}: Pick<SharePickerProps, 'workFileId' | 'onSelect'>): ReactElement {
  const { t } = useTranslation('calculators');
  const { database } = useServices();
  const [calculatorTree] = useCalculatorTree();
  const calculatorHolders = listShareHolders(t, { ...calculatorTree, bighaM2: useBighaM2() });
  const { data: ownItems = [] } = useItems({
    kinds: ['familyTree'],
    workFileId: workFileId ?? null,
  });
  const { data: recentItems = [] } = useItems({
    kinds: ['familyTree'],
    limit: MAX_LISTED_TREE_COUNT,
  });
  const otherItems = recentItems.filter(item => item.workFileId !== (workFileId ?? null));
  const selectSavedTree = useMutation({
    mutationFn: (itemId: string) => getFamilyTree(database, itemId),
    onSuccess: tree => onSelect(listShareHolders(t, tree)),
  });

  return (
    <>
      {calculatorHolders.length > 0 && (
        <ListRow
          icon={ChartPie}
          title={t('sharePicker.calculatorTree')}
          subtitle={calculatorHolders.map(({ name, share }) => `${name} ${share}`).join(', ')}
          onPress={() => onSelect(calculatorHolders)}
        />
      )}
      {[...ownItems, ...otherItems].map(item => (
        <ListRow
          key={item.id}
          icon={ITEM_ICONS.familyTree}
          title={item.title}
          subtitle={item.body ?? undefined}
          onPress={() => selectSavedTree.mutate(item.id)}
        />
      ))}
    </>
  );
}

import { StackActions, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Save from 'lucide-react-native/icons/save';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Row } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { createFamilyTree, EMPTY_FAMILY_TREE, useCalculatorTree } from '@/modules/familyTrees';
import { useServices } from '@/modules/services';
import { useUnitFormatter } from '@/modules/units';

import { CalculatorScreen } from '../../components/CalculatorScreen';
import { type ItemDestination, SaveItemSheet } from '../../components/SaveItemSheet';
import { useUndoableChange } from '../../hooks/useUndoableChange';
import { describeFamilyTree } from './describeShares';
import { FamilyTreeEditor } from './FamilyTreeEditor';
import { SendTreeButton } from './SendTreeButton';

interface NewFamilyTreeProps {
  modeControl: ReactNode;
  workFileId: string | null;
}

export function NewFamilyTree({ modeControl, workFileId }: NewFamilyTreeProps): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const units = useUnitFormatter();
  const saveSheet = useDisclosure();
  const [input, setInput, isLoaded] = useCalculatorTree();
  const changeWithUndo = useUndoableChange(input, setInput);
  const tree = { ...input, bighaM2: units.bighaM2 };
  const result = describeFamilyTree(t, units, tree);
  const title = t('familyTree.defaultTitle', { name: tree.members[0]?.name ?? '' });

  const save = useMutation({
    mutationFn: (destination: ItemDestination) => createFamilyTree(services, tree, destination),
    onSuccess: item => {
      saveSheet.close();
      setInput(EMPTY_FAMILY_TREE);
      showToast({ message: t('common:saved') });
      navigation.dispatch(StackActions.replace('Ansh', { itemId: item.id }));
    },
  });

  const footer = tree.members.length > 0 && (
    <Row>
      <SendTreeButton tree={tree} title={title} isDisabled={!result} />
      <Button
        isFlexible
        icon={Save}
        label={t('common:save')}
        isDisabled={!result}
        onPress={saveSheet.open}
      />
    </Row>
  );
  return (
    <>
      <CalculatorScreen
        title={t('ansh.title')}
        isLoaded={isLoaded}
        result={result}
        onClear={() => changeWithUndo(EMPTY_FAMILY_TREE)}
        footer={footer}
      >
        {modeControl}
        <FamilyTreeEditor input={input} units={units} onChange={setInput} />
      </CalculatorScreen>
      <SaveItemSheet
        isVisible={saveSheet.isOpen}
        title={t('familyTree.save')}
        onClose={saveSheet.close}
        defaultValues={{ title, workFileId }}
        isSaving={save.isPending}
        onSubmit={save.mutate}
      />
    </>
  );
}

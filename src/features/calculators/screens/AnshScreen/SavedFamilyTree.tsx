import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Save from 'lucide-react-native/icons/save';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryScreen } from '@/components/QueryView';
import { Button, Row } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import {
  type FamilyTreeInput,
  type FamilyTreeRecord,
  updateFamilyTree,
  useFamilyTree,
} from '@/modules/familyTrees';
import { useServices } from '@/modules/services';
import { useUnitFormatter } from '@/modules/units';

import { CalculatorScreen } from '../../components/CalculatorScreen';
import { describeFamilyTree } from './describeShares';
import { FamilyTreeEditor } from './FamilyTreeEditor';
import { SendTreeButton } from './SendTreeButton';

export function SavedFamilyTree({ itemId }: { itemId: string }): ReactElement {
  const { t } = useTranslation('calculators');
  const navigation = useNavigation();
  return (
    <QueryScreen
      query={useFamilyTree(itemId)}
      title={t('familyTree.title')}
      onBack={navigation.goBack}
    >
      {record => <LoadedFamilyTree key={itemId} record={record} />}
    </QueryScreen>
  );
}

function LoadedFamilyTree({ record }: { record: FamilyTreeRecord }): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const { itemId, title, bighaM2, ...recordInput } = record;
  const services = useServices();
  const showToast = useToast();
  const units = useUnitFormatter(bighaM2);
  const [savedInput, setSavedInput] = useState<FamilyTreeInput>(recordInput);
  const [input, setInput] = useState(savedInput);
  const tree = { ...input, bighaM2 };
  const result = describeFamilyTree(t, units, tree);
  const hasChanges = input !== savedInput;
  useDiscardGuard(hasChanges);

  const save = useMutation({
    mutationFn: (newInput: FamilyTreeInput) =>
      updateFamilyTree(services, itemId, { ...newInput, bighaM2 }),
    onSuccess: (_item, newInput) => {
      setSavedInput(newInput);
      showToast({ message: t('common:saved') });
    },
  });

  const footer = (
    <Row>
      <SendTreeButton tree={tree} title={title} isDisabled={!result} />
      <Button
        isFlexible
        icon={Save}
        label={t('common:save')}
        isDisabled={!result || !hasChanges}
        isBusy={save.isPending}
        onPress={() => save.mutate(input)}
      />
    </Row>
  );
  return (
    <CalculatorScreen title={title} isLoaded result={result} footer={footer}>
      <FamilyTreeEditor input={input} units={units} onChange={setInput} />
    </CalculatorScreen>
  );
}

import { useNavigation } from '@react-navigation/native';
import Folder from 'lucide-react-native/icons/folder';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '@/components/ui';

import { describeWorkFile } from './describeWorkFile';
import type { ListedWorkFile } from './workFileService';

export function WorkFileRow({ workFile }: { workFile: ListedWorkFile }): ReactElement {
  const { t } = useTranslation('work');
  const navigation = useNavigation();
  const details = [describeWorkFile(t, workFile), t('items.count', { count: workFile.itemCount })];
  return (
    <ListRow
      icon={Folder}
      title={workFile.title}
      subtitle={details.filter(Boolean).join(' · ')}
      onPress={() => navigation.navigate('WorkFile', { workFileId: workFile.id })}
    />
  );
}

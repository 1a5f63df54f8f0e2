import { useNavigation } from '@react-navigation/native';
import Archive from 'lucide-react-native/icons/archive';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Search from 'lucide-react-native/icons/search';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Screen, SectionTabs } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { ApplicationList } from '@/modules/applications/ApplicationList';
import { DiaryList } from '@/modules/diary/DiaryList';
import { ReminderList } from '@/modules/reminders/ReminderList';

import { NotesSection } from '../../components/NotesSection';
import { OpenFilesSection } from '../../components/OpenFilesSection';

const SECTIONS = {
  files: OpenFilesSection,
  reminders: ReminderList,
  applications: ApplicationList,
  diary: DiaryList,
  notes: NotesSection,
};

type SectionName = keyof typeof SECTIONS;

export function WorkScreen(): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const { navigate } = useNavigation();
  const menu = useDisclosure();
  const [sectionName, setSectionName] = useState<SectionName>('files');
  const Section = SECTIONS[sectionName];
  const options = (Object.keys(SECTIONS) as SectionName[]).map(name => ({
    value: name,
    label: t(`sections.${name}`),
  }));
  return (
    <Screen
      title={t('title')}
      isScrollable={false}
      actions={[
        { icon: Search, label: t('common:search'), onPress: () => navigate('Search') },
        { icon: EllipsisVertical, label: t('common:more'), onPress: menu.open },
      ]}
    >
      <SectionTabs options={options} value={sectionName} onChange={setSectionName} />
      <Section />
      <ActionSheet
        isVisible={menu.isOpen}
        title={t('title')}
        onClose={menu.close}
        actions={[
          { icon: Archive, label: t('list.archive'), onPress: () => navigate('ArchivedFiles') },
          {
            icon: Trash,
            label: t('trash.title'),
            description: t('trash.description'),
            onPress: () => navigate('Trash'),
          },
        ]}
      />
    </Screen>
  );
}

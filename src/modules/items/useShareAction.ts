import { useNavigation } from '@react-navigation/native';
import Share2 from 'lucide-react-native/icons/share-2';
import { useTranslation } from 'react-i18next';

import type { SheetAction } from '@/components/ui';
import type { RootRoutes } from '@/navigation/types';

/** The menu entry that shares a work file or items by link or colleague code. */
export function useShareAction(selection: RootRoutes['ShareCreate']): SheetAction {
  const { t } = useTranslation('shares');
  const navigation = useNavigation();
  return {
    icon: Share2,
    label: t('action'),
    description: t('actionHint'),
    onPress: () => navigation.navigate('ShareCreate', selection),
  };
}

import { useNavigation } from '@react-navigation/native';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ListRow, RowGroup, SectionHeader } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { describeOfficial } from '@/modules/forms/officialDetails';
import { useProfile } from '@/modules/profile';
import { SignatureField, SignaturePicker } from '@/modules/signatures';
import { spacing } from '@/theme';

import type { ReportEditor } from '../hooks/useReportEditor';

/** The name and signature that close the report. */
export function OfficialCard({ editor }: { editor: ReportEditor }): ReactElement {
  const { t } = useTranslation('reports');
  const navigation = useNavigation();
  const { data: profile } = useProfile();
  const picker = useDisclosure();
  const { language, signature } = editor.content;

  return (
    <>
      <SectionHeader title={t('official.title')} />
      <RowGroup>
        <ListRow
          icon={UserRound}
          tone={profile?.name ? 'primary' : 'warning'}
          title={profile?.name || t('official.missing')}
          subtitle={profile?.name ? describeOfficial(profile, language) : t('official.missingHint')}
          onPress={() => navigation.navigate('Profile')}
        />
        <View style={styles.signature}>
          <SignatureField
            signature={signature}
            addLabel={t('official.sign')}
            onAdd={picker.open}
            onRemove={() => editor.change({ signature: null })}
          />
        </View>
      </RowGroup>
      <SignaturePicker
        isVisible={picker.isOpen}
        onClose={picker.close}
        onSelect={selected => editor.change({ signature: selected })}
      />
    </>
  );
}

const styles = StyleSheet.create({ signature: { padding: spacing.lg } });

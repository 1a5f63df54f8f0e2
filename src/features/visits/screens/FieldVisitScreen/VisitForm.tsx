import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Card, Screen, SectionHeader } from '@/components/ui';
import { FormField, FormSection, SaveFailureBanner } from '@/modules/forms/components';
import { useItemActions } from '@/modules/items';
import type { Visit } from '@/modules/visits';
import { WorkFileField } from '@/modules/workFiles';

import { VisitAttachments } from '../../components/VisitAttachments';
import { useVisitEditor } from '../../hooks/useVisitEditor';
import { DETAIL_SECTIONS, LOCATION_SECTION } from '../../visitForm';

export function VisitForm({ initialVisit }: { initialVisit: Visit }): ReactElement {
  const { t } = useTranslation(['visits', 'forms']);
  const navigation = useNavigation();
  const { deleteItems } = useItemActions();
  const editor = useVisitEditor(initialVisit);
  const { form, saveAndRun, status } = editor;
  const visitId = initialVisit.id;

  const handleDelete = (): void =>
    saveAndRun(() => {
      deleteItems([visitId]);
      navigation.goBack();
    });

  return (
    <Screen
      title={t('title')}
      subtitle={t(`forms:saveStatus.${status}`)}
      onBack={navigation.goBack}
      actions={[{ icon: Trash, label: t('delete'), onPress: handleDelete }]}
      footer={
        <>
          <SaveFailureBanner status={status} saveAndRun={saveAndRun} />
          <Button
            icon={FileCheck}
            label={t('createReport')}
            onPress={() => saveAndRun(() => navigation.navigate('Report', { visitId }))}
          />
        </>
      }
    >
      <Card>
        <WorkFileField value={form.workFileId} onChange={editor.changeWorkFile} />
        {LOCATION_SECTION.fields.map(field => (
          <FormField key={field.id} field={field} form={form} />
        ))}
      </Card>
      <SectionHeader title={t('evidence')} />
      <VisitAttachments editor={editor} />
      {DETAIL_SECTIONS.map(section => (
        <FormSection key={section.id} section={section} form={form} />
      ))}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import FileCheck from 'lucide-react-native/icons/file-check';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Screen } from '@/components/ui';
import { DocumentLanguageField, FormSection, SaveFailureBanner } from '@/modules/forms/components';
import { useSettings } from '@/modules/settings';
import { ToolProgressScreen } from '@/modules/toolFlow';

import { OfficialCard } from '../../components/OfficialCard';
import { ReportAttachments } from '../../components/ReportAttachments';
import { ReportPhotos } from '../../components/ReportPhotos';
import { SizeLimitCard } from '../../components/SizeLimitCard';
import { useReportActions } from '../../hooks/useReportActions';
import { useReportEditor } from '../../hooks/useReportEditor';
import type { Report } from '../../reportContent';
import { getFormSections, TEMPLATES } from '../../templates';

export function ReportForm({ report }: { report: Report }): ReactElement {
  const { t } = useTranslation(['reports', 'forms']);
  const navigation = useNavigation();
  const editor = useReportEditor(report);
  const { job, generate, remove } = useReportActions(report.id, editor);
  const { content, form, status, saveAndRun } = editor;
  const template = TEMPLATES[content.templateId];
  const title = template.name[useSettings().lang];

  if (job.progress !== undefined) {
    return (
      <ToolProgressScreen
        title={title}
        icon={FileCheck}
        progress={job.progress}
        onCancel={job.cancel}
      />
    );
  }
  return (
    <Screen
      title={title}
      subtitle={t(`forms:saveStatus.${status}`)}
      onBack={navigation.goBack}
      actions={[{ icon: Trash, label: t('delete'), onPress: remove }]}
      footer={
        <>
          <SaveFailureBanner status={status} saveAndRun={saveAndRun} />
          <Button icon={FileCheck} label={t('generate')} onPress={generate} />
        </>
      }
    >
      <DocumentLanguageField
        value={content.language}
        onChange={language => editor.change({ language })}
      />
      {getFormSections(template).map(section => (
        <FormSection key={section.id} section={section} form={form} />
      ))}
      {template.drawing && <ReportAttachments editor={editor} kind={template.drawing} />}
      <ReportPhotos editor={editor} />
      <ReportAttachments editor={editor} kind="enclosure" />
      <OfficialCard editor={editor} />
      <SizeLimitCard editor={editor} />
    </Screen>
  );
}

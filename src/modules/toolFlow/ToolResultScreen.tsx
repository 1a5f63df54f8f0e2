import Check from 'lucide-react-native/icons/check';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Pencil from 'lucide-react-native/icons/pencil';
import Save from 'lucide-react-native/icons/save';
import Send from 'lucide-react-native/icons/send';
import Wrench from 'lucide-react-native/icons/wrench';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { TextPromptSheet } from '@/components/TextPromptSheet';
import { ActionSheet, Button, Column, Row, Screen } from '@/components/ui';
import { useBackHandler } from '@/hooks/useBackHandler';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatByteSize } from '@/i18n/quantities';
import { MAX_TITLE_LENGTH, WorkFilePicker } from '@/modules/workFiles';
import { spacing } from '@/theme';
import type { OutputFile } from '@contracts/documentWorker/files';

import { OutputChooser } from './OutputChooser';
import { ToolChooser } from './ToolChooser';
import { ToolFilePreview } from './ToolFilePreview';
import type { ToolFile } from './toolFiles';
import { useToolFileActions } from './useToolFileActions';

export interface ToolResult {
  /** PDFs or JPEGs under `tmp/`. */
  outputs: OutputFile[];
  /** The proposed name. Several outputs get a number after it. */
  title: string;
  workFileId: string | null;
  /** Opens the preview of a protected PDF. */
  password?: string;
}

interface ToolResultScreenProps {
  result: ToolResult;
  /** Returns to the tool's options, for another try. */
  onBack: () => void;
  /** Called when the result has been saved or sent, and the user leaves. */
  onDone: () => void;
  /** Shown above the preview, for example a Banner. */
  notice?: ReactNode;
}

/** The last step of every tool: preview, then save as new items, send, or pass to another tool. */
export function ToolResultScreen({
  result,
  onBack,
  onDone,
  notice,
}: ToolResultScreenProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const [title, setTitle] = useState(result.title);
  const [previewIndex, setPreviewIndex] = useState(0);
  const menu = useDisclosure();
  const renameSheet = useDisclosure();
  const toolChooser = useDisclosure();
  const workFilePicker = useDisclosure();

  const hasSeveral = result.outputs.length > 1;
  const files = result.outputs.map(({ path, sizeBytes }, index): ToolFile => ({
    path,
    sizeBytes,
    title: hasSeveral ? `${title} ${index + 1}` : title,
    workFileId: result.workFileId,
  }));
  const actions = useToolFileActions(files);
  const leave = actions.isDelivered ? onDone : onBack;
  useBackHandler(true, leave);

  const previewFile = files[previewIndex];
  const totalSize = formatByteSize(files.reduce((sum, file) => sum + file.sizeBytes, 0));
  return (
    <Screen
      title={title}
      subtitle={`${hasSeveral ? t('flow.fileCount', { count: files.length }) : t('flow.ready')} · ${totalSize}`}
      onBack={leave}
      actions={[{ icon: EllipsisVertical, label: t('common:more'), onPress: menu.open }]}
      isScrollable={false}
      footer={
        <Row align="stretch">
          {actions.isSaved ? (
            <Button
              isFlexible
              variant="secondary"
              icon={Check}
              label={t('common:done')}
              onPress={onDone}
            />
          ) : (
            <Button
              isFlexible
              variant="secondary"
              icon={Save}
              label={t('common:save')}
              isBusy={actions.isSaving}
              onPress={workFilePicker.open}
            />
          )}
          <Button isFlexible icon={Send} label={t('common:send')} onPress={actions.send} />
        </Row>
      }
    >
      {(notice || hasSeveral) && (
        <ScrollView style={styles.summary}>
          <Column gap="sm" style={styles.summaryContent}>
            {notice}
            {hasSeveral && (
              <OutputChooser outputs={files} index={previewIndex} onChange={setPreviewIndex} />
            )}
          </Column>
        </ScrollView>
      )}
      {previewFile && <ToolFilePreview file={{ ...previewFile, password: result.password }} />}
      <ActionSheet
        isVisible={menu.isOpen}
        title={title}
        onClose={menu.close}
        actions={[
          !actions.isSaved && {
            icon: Pencil,
            label: t('common:rename'),
            onPress: renameSheet.open,
          },
          { icon: Download, label: t('common:saveToPhone'), onPress: actions.saveToPhone },
          { icon: Wrench, label: t('flow.passOn'), onPress: toolChooser.open },
        ]}
      />
      <TextPromptSheet
        isVisible={renameSheet.isOpen}
        title={t('common:rename')}
        label={t('flow.name')}
        initialText={title}
        maxLength={MAX_TITLE_LENGTH}
        onSubmit={setTitle}
        onClose={renameSheet.close}
      />
      <ToolChooser isVisible={toolChooser.isOpen} files={files} onClose={toolChooser.close} />
      <WorkFilePicker
        isVisible={workFilePicker.isOpen}
        title={t('flow.saveTo')}
        value={result.workFileId}
        onChange={actions.saveAsItems}
        onClose={workFilePicker.close}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // At the largest text size a notice scrolls, and leaves room for the preview.
  summary: { flexGrow: 0, maxHeight: '45%' },
  summaryContent: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});

import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Copy from 'lucide-react-native/icons/copy';
import FileSearch from 'lucide-react-native/icons/file-search';
import StickyNote from 'lucide-react-native/icons/sticky-note';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Banner, Button, Card, Column, Row, Screen, Text } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { createItem } from '@/modules/items';
import { joinPageTexts, type RecognizedText } from '@/modules/recognition/pipeline';
import { useServices } from '@/modules/services';
import type { ToolFile } from '@/modules/toolFlow';
import { WorkFilePicker } from '@/modules/workFiles';
import { spacing } from '@/theme';

interface TextResultProps {
  file: ToolFile;
  result: RecognizedText;
  password?: string;
  onBack(): void;
}

export function TextResult({ file, result, password, onBack }: TextResultProps): ReactElement {
  const { t } = useTranslation(['scanner', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const workFilePicker = useDisclosure();
  const { pageTexts, pageLayouts } = result;
  const text = joinPageTexts(pageTexts);

  const saveNote = useMutation({
    mutationFn: (workFileId: string | null) =>
      createItem(services, { kind: 'note', title: file.title, workFileId, body: text }),
    onSuccess: note =>
      showToast({
        message: t('readText.noteSaved'),
        action: {
          label: t('common:open'),
          onPress: () => navigation.navigate('Note', { itemId: note.id }),
        },
      }),
  });
  const createSearchableCopy = useMutation({
    mutationFn: () =>
      services.ports.documentWorker.run('add-text-layer', {
        path: file.path,
        password,
        pages: pageLayouts,
      }),
    onSuccess: ({ path }) =>
      navigation.navigate('PdfViewer', {
        path,
        name: `${file.title}.pdf`,
        workFileId: file.workFileId ?? undefined,
      }),
  });
  function copyText(): void {
    services.ports.clipboard.setText(text);
    showToast({ message: t('common:copied') });
  }

  return (
    <Screen
      title={t('readText.title')}
      subtitle={file.title}
      onBack={onBack}
      isScrollable={false}
      footer={
        <>
          {pageLayouts.length > 0 && (
            <Button
              variant="text"
              icon={FileSearch}
              label={t('readText.searchableCopy')}
              isBusy={createSearchableCopy.isPending}
              onPress={createSearchableCopy.mutate}
            />
          )}
          <Row align="stretch">
            <Button
              variant="secondary"
              icon={StickyNote}
              label={t('readText.saveNote')}
              onPress={workFilePicker.open}
              isFlexible
            />
            <Button icon={Copy} label={t('common:copy')} onPress={copyText} isFlexible />
          </Row>
        </>
      }
    >
      <FlatList
        data={pageTexts}
        contentContainerStyle={styles.content}
        ListHeaderComponent={<Banner message={t('readText.checkFigures')} />}
        renderItem={({ item: pageText, index }) => (
          <Card>
            <Column gap="xs">
              {pageTexts.length > 1 && (
                <Text variant="captionStrong" color="textSecondary">
                  {t('pageNumber', { pageNumber: index + 1 })}
                </Text>
              )}
              <Text selectable color={pageText ? 'text' : 'textSecondary'}>
                {pageText || t('readText.emptyTitle')}
              </Text>
            </Column>
          </Card>
        )}
      />
      <WorkFilePicker
        isVisible={workFilePicker.isOpen}
        onClose={workFilePicker.close}
        value={file.workFileId}
        onChange={saveNote.mutate}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { padding: spacing.lg, gap: spacing.md } });

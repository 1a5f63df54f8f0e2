import { useNavigation } from '@react-navigation/native';
import Download from 'lucide-react-native/icons/download';
import EllipsisVertical from 'lucide-react-native/icons/ellipsis-vertical';
import Send from 'lucide-react-native/icons/send';
import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { ActionSheet, Button, IconButton, Row, Screen, type SheetAction } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';
import { formatByteSize } from '@/i18n/quantities';
import { PdfReader } from '@/modules/documents';
import { ToolChooser, type ToolFile, useToolFileActions } from '@/modules/toolFlow';

interface ViewerLayoutProps {
  file: ToolFile;
  pageCount: number | null | undefined;
  /** Listed in the menu after the PDF tools. */
  menuActions: (SheetAction | false)[];
  /** Shown above the pages. */
  note?: ReactNode;
}

export function ViewerLayout({
  file,
  pageCount,
  menuActions,
  note,
}: ViewerLayoutProps): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const navigation = useNavigation();
  const menu = useDisclosure();
  const toolChooser = useDisclosure();
  const { send, saveToPhone } = useToolFileActions([file]);
  const size = formatByteSize(file.sizeBytes);
  return (
    <Screen
      title={file.title}
      subtitle={pageCount ? `${t('pageCount', { count: pageCount })} · ${size}` : size}
      onBack={navigation.goBack}
      actions={[{ icon: EllipsisVertical, label: t('common:more'), onPress: menu.open }]}
      isScrollable={false}
      footer={
        <Row>
          <IconButton
            variant="outlined"
            icon={Download}
            label={t('common:saveToPhone')}
            onPress={saveToPhone}
          />
          <Button isFlexible icon={Send} label={t('common:send')} onPress={send} />
        </Row>
      }
    >
      {note}
      <PdfReader key={file.path} path={file.path} />
      <ActionSheet
        isVisible={menu.isOpen}
        title={file.title}
        onClose={menu.close}
        actions={[
          { icon: Wrench, label: t('viewer.useTool'), onPress: toolChooser.open },
          ...menuActions,
        ]}
      />
      <ToolChooser isVisible={toolChooser.isOpen} files={[file]} onClose={toolChooser.close} />
    </Screen>
  );
}

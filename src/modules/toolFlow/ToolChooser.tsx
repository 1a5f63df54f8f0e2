import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type Tile, TileGrid } from '@/components/ui';
import { useEntitlement } from '@/modules/entitlements';

import { PDF_TOOLS } from './pdfTools';
import { getToolFileKind, type ToolFile } from './toolFiles';

interface ToolChooserProps {
  isVisible: boolean;
  /** All of one kind. */
  files: ToolFile[];
  onClose: () => void;
}

/** A sheet of the tools that can take `files`. */
export function ToolChooser({ isVisible, files, onClose }: ToolChooserProps): ReactElement {
  const { t } = useTranslation(['documents', 'pdfTools', 'entitlements']);
  const navigation = useNavigation();
  const { isPro } = useEntitlement();

  const openTool = (routeName: 'PdfTool', tool: string): void => {
    onClose();
    // Navigating would reuse the screen of the tool that made the files.
    navigation.dispatch(StackActions.push(routeName, { tool, files }));
  };
  const tiles = PDF_TOOLS.filter(
    tool =>
      files.length <= tool.maxInputCount &&
      files.every(file => getToolFileKind(file) === tool.inputKind),
  ).map((tool): Tile => ({
    label: t(`pdfTools:tools.${tool.id}.title`),
    icon: tool.icon,
    badge: tool.isPro && !isPro ? t('entitlements:pro') : undefined,
    onPress: () => openTool('PdfTool', tool.id),
  }));

  return (
    <Sheet isVisible={isVisible} title={t('flow.chooseTool')} onClose={onClose}>
      <TileGrid tiles={tiles} />
    </Sheet>
  );
}

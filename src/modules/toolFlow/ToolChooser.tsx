import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Sheet, type Tile, TileGrid } from '@/components/ui';
import { useEntitlement } from '@/modules/entitlements';

import { IMAGE_TOOLS } from './imageTools';
import { PDF_TOOLS } from './pdfTools';
import { getToolFileKind, type ToolFile } from './toolFiles';
import type { Tool } from './tools';

interface ToolChooserProps {
  isVisible: boolean;
  /** All of one kind. */
  files: ToolFile[];
  onClose: () => void;
}

/** A sheet of the tools that can take `files`. */
export function ToolChooser({ isVisible, files, onClose }: ToolChooserProps): ReactElement {
  const { t } = useTranslation(['documents', 'pdfTools', 'imageTools', 'entitlements']);
  const navigation = useNavigation();
  const { isPro } = useEntitlement();

  const openTool = ({ id, textKey }: Tool): void => {
    const routeName = textKey.startsWith('imageTools:') ? 'ImageTool' : 'PdfTool';
    onClose();
    // Navigating would reuse the screen of the tool that made the files.
    navigation.dispatch(StackActions.push(routeName, { tool: id, files }));
  };
  const tiles = [...IMAGE_TOOLS, ...PDF_TOOLS]
    .filter(
      tool =>
        files.length <= tool.maxInputCount &&
        files.every(file => getToolFileKind(file) === tool.inputKind),
    )
    .map((tool): Tile => ({
      label: t(`${tool.textKey}.title`),
      icon: tool.icon,
      badge: tool.isPro && !isPro ? t('entitlements:pro') : undefined,
      onPress: () => openTool(tool),
    }));

  return (
    <Sheet isVisible={isVisible} title={t('flow.chooseTool')} onClose={onClose}>
      <TileGrid tiles={tiles} />
    </Sheet>
  );
}

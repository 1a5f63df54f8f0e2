import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { PdfPageImage, PdfReader } from '@/modules/documents';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, radii } from '@/theme';
import type { PdfSource, Size } from '@contracts/documentWorker/files';

import { getToolFileKind, type ToolFile } from './toolFiles';

const THUMBNAIL_SIZE = 48;

interface PreviewProps {
  file: ToolFile & Pick<PdfSource, 'password'>;
}

/** Fills its parent. */
export function ToolFilePreview({ file }: PreviewProps): ReactElement {
  const styles = useStyles();
  const { files } = usePorts();
  if (getToolFileKind(file) === 'pdf')
    return <PdfReader key={file.path} path={file.path} password={file.password} />;
  return (
    <Image
      accessible
      aria-label={file.title}
      source={{ uri: files.getUri(file.path) }}
      resizeMode="contain"
      style={styles.preview}
    />
  );
}

export function ImageThumbnail({ path }: { path: string }): ReactElement {
  const styles = useStyles();
  const { files } = usePorts();
  return (
    <Image source={{ uri: files.getUri(path) }} resizeMethod="resize" style={styles.thumbnail} />
  );
}

export function PdfThumbnail({
  source,
  pageSize,
}: {
  source: PdfSource;
  pageSize: Size;
}): ReactElement {
  const styles = useStyles();
  const scale = THUMBNAIL_SIZE / Math.max(pageSize.width, pageSize.height);
  return (
    <View aria-hidden style={styles.pageFrame}>
      <PdfPageImage
        source={source}
        pageIndex={0}
        size={{ width: pageSize.width * scale, height: pageSize.height * scale }}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  preview: { flex: 1, backgroundColor: colors.divider },
  thumbnail: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    borderRadius: radii.small,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.divider,
  },
  pageFrame: {
    width: THUMBNAIL_SIZE,
    height: THUMBNAIL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));

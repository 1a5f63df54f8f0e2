import type { UseQueryResult } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { ErrorView } from '@/components/ErrorView';
import type { Size } from '@/imaging/geometry';
import type { Photo } from '@/modules/photos';
import { usePorts } from '@/ports/PortsContext';
import { spacing } from '@/theme';
import { imageColors } from '@/theme/imageColors';

import { ZoomablePhoto } from './ZoomablePhoto';

interface PhotoStageProps {
  item: Photo['item'];
  sizeQuery: UseQueryResult<Size>;
}

export function PhotoStage({ item, sizeQuery }: PhotoStageProps): ReactElement {
  const { files } = usePorts();
  const [viewportSize, setViewportSize] = useState<Size | null>(null);
  if (sizeQuery.isError) {
    return (
      <View style={styles.failure}>
        <ErrorView error={sizeQuery.error} onRetry={sizeQuery.refetch} />
      </View>
    );
  }
  return (
    <View style={styles.stage} onLayout={event => setViewportSize(event.nativeEvent.layout)}>
      {sizeQuery.data && viewportSize ? (
        <ZoomablePhoto
          uri={files.getUri(item.path)}
          imageSize={sizeQuery.data}
          viewportSize={viewportSize}
          label={item.caption || item.title}
        />
      ) : (
        <ActivityIndicator color={imageColors.white} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', backgroundColor: imageColors.black },
  failure: { flex: 1, padding: spacing.lg },
});

import type { ReactElement } from 'react';
import { Image } from 'react-native';

import { IconTile } from '@/components/ui';
import type { Item } from '@/database/schema/items';
import { ITEM_ICONS } from '@/modules/items';
import { MeasurementThumbnail } from '@/modules/measurements/MeasurementThumbnail';
import { usePorts } from '@/ports/PortsContext';
import { createStyleHook, radii } from '@/theme';

export function ItemThumbnail({ item, size }: { item: Item; size: number }): ReactElement {
  const styles = useStyles();
  const { files } = usePorts();
  if (item.kind === 'measurement') return <MeasurementThumbnail itemId={item.id} size={size} />;
  if (!item.thumbnailPath) return <IconTile icon={ITEM_ICONS[item.kind]} size={size} />;
  return (
    <Image
      source={{ uri: files.getUri(item.thumbnailPath) }}
      style={[styles.image, { width: size, height: size }]}
    />
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  image: {
    borderRadius: radii.control,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.divider,
  },
}));

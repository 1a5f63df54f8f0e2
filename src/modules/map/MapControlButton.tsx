import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '@/components/ui';

interface MapControlButtonProps extends Omit<IconButtonProps, 'variant' | 'color'> {
  isActive?: boolean;
}

export function MapControlButton({
  isActive,
  ...buttonProps
}: MapControlButtonProps): ReactElement {
  return <IconButton variant="floating" color={isActive ? 'primary' : 'text'} {...buttonProps} />;
}

import type { ReactElement } from 'react';

import { Icon, type IconButtonProps, Touchable } from '@/components/ui';
import { createStyleHook, radii } from '@/theme';

const DIAMETER = 76;

/** The large record, play or pause control. */
export function RoundButton({ icon, label, onPress, isDisabled }: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon icon={icon} color="onPrimary" size={32} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  button: {
    width: DIAMETER,
    height: DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));

export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const radii = { small: 8, control: 12, card: 16, sheet: 24, pill: 999 } as const;

/** A minimum, never a fixed height: large text must be able to grow a control. */
export const MIN_TOUCH_SIZE = 48;

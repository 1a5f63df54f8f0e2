import Circle from 'lucide-react-native/icons/circle';
import MoveUpRight from 'lucide-react-native/icons/move-up-right';
import Pencil from 'lucide-react-native/icons/pencil';
import Square from 'lucide-react-native/icons/square';
import Type from 'lucide-react-native/icons/type';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon, Row, Text, Touchable } from '@/components/ui';
import { createStyleHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { type MarkupColorName, markupColors } from '@/theme/imageColors';

const KIND_ICONS = { arrow: MoveUpRight, pen: Pencil, box: Square, circle: Circle, text: Type };

export type MarkKind = keyof typeof KIND_ICONS;

interface ChooserProps<Value> {
  value: Value;
  onChange: (value: Value) => void;
}

export function MarkKindChooser({ value, onChange }: ChooserProps<MarkKind>): ReactElement {
  const { t } = useTranslation('imageTools');
  const styles = useStyles();
  return (
    <Row role="radiogroup" gap="xxs" align="stretch">
      {(Object.keys(KIND_ICONS) as MarkKind[]).map(kind => {
        const color = kind === value ? 'onPrimary' : 'text';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            style={[styles.kind, kind === value && styles.selectedKind]}
          >
            <Icon icon={KIND_ICONS[kind]} color={color} />
            <Text variant="caption" color={color} numberOfLines={1}>
              {t(`markUp.kinds.${kind}`)}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

export function MarkColorChooser({ value, onChange }: ChooserProps<MarkupColorName>): ReactElement {
  const { t } = useTranslation('imageTools');
  const styles = useStyles();
  return (
    <Row role="radiogroup" style={styles.colors}>
      {(Object.keys(markupColors) as MarkupColorName[]).map(name => (
        <Touchable
          key={name}
          role="radio"
          aria-label={t(`markUp.colors.${name}`)}
          aria-checked={name === value}
          onPress={() => onChange(name)}
          style={[styles.ring, name === value && styles.selectedRing]}
        >
          <View style={[styles.swatch, { backgroundColor: markupColors[name] }]} />
        </Touchable>
      ))}
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  kind: {
    flexGrow: 1,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
    borderRadius: radii.control,
  },
  selectedKind: { backgroundColor: colors.primary },
  colors: { justifyContent: 'space-around' },
  ring: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    padding: spacing.sm - 1,
    borderWidth: 3,
    borderColor: colors.transparent,
    borderRadius: radii.pill,
  },
  selectedRing: { padding: spacing.xs, borderColor: colors.primary },
  swatch: { flex: 1, borderWidth: 1, borderColor: colors.controlBorder, borderRadius: radii.pill },
}));

import Eraser from 'lucide-react-native/icons/eraser';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, View } from 'react-native';

import { Button, Column, IconButton, Row, Text } from '@/components/ui';
import { createSignature, type Signature, type Stroke } from '@/domain/signature';
import { useIsContentCovered } from '@/hooks/useIsContentCovered';
import { createStyleHook, radii, spacing } from '@/theme';

import { SignaturePad } from './SignaturePad';

interface SignatureDialogProps {
  title: string;
  onSign: (signature: Signature) => void;
  onClose: () => void;
}

/**
 * Takes one signature; shown while mounted. It is a modal instead of a sheet, because a sheet's own
 * pan gesture would take over vertical strokes.
 */
export function SignatureDialog({ title, onSign, onClose }: SignatureDialogProps): ReactElement {
  const { t } = useTranslation(['signatures', 'common']);
  const styles = useStyles();
  const isContentCovered = useIsContentCovered();
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const signature = createSignature(strokes);

  const handleDone = (): void => {
    if (signature) onSign(signature);
    onClose();
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      visible={!isContentCovered}
      // The back button removes strokes one at a time, so that it never discards a whole signature.
      onRequestClose={() => (strokes.length > 0 ? setStrokes(strokes.slice(0, -1)) : onClose())}
    >
      <View style={styles.scrim}>
        <Column gap="md" style={styles.dialog}>
          <Row>
            <Column isFlexible>
              <Text role="heading" variant="heading" numberOfLines={2}>
                {title}
              </Text>
            </Column>
            <IconButton
              icon={X}
              label={t('common:cancel')}
              color="textSecondary"
              onPress={onClose}
            />
          </Row>
          <SignaturePad strokes={strokes} onChange={setStrokes} />
          <Row>
            <IconButton
              variant="outlined"
              icon={Eraser}
              label={t('erase')}
              isDisabled={strokes.length === 0}
              onPress={() => setStrokes([])}
            />
            <Button isFlexible label={t('accept')} isDisabled={!signature} onPress={handleDone} />
          </Row>
        </Column>
      </View>
    </Modal>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: spacing.sm, backgroundColor: colors.scrim },
  dialog: {
    flexShrink: 1,
    padding: spacing.md,
    borderRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
}));

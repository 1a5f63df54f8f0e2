import PenLine from 'lucide-react-native/icons/pen-line';
import X from 'lucide-react-native/icons/x';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, Column, IconButton, Row } from '@/components/ui';
import type { Signature } from '@/domain/signature';
import { createStyleHook, radii, spacing } from '@/theme';

import { SignatureView } from './SignatureView';

interface SignatureFieldProps {
  signature: Signature | null | undefined;
  /** The label of the button that is shown while there is no signature. */
  addLabel: string;
  onAdd: () => void;
  onRemove: () => void;
}

export function SignatureField({
  signature,
  addLabel,
  onAdd,
  onRemove,
}: SignatureFieldProps): ReactElement {
  const { t } = useTranslation('signatures');
  const styles = useStyles();
  if (!signature)
    return <Button variant="secondary" icon={PenLine} label={addLabel} onPress={onAdd} />;
  return (
    <Row style={styles.frame}>
      <Column isFlexible accessible role="img" aria-label={t('signed')} align="center">
        <SignatureView signature={signature} width={170} height={60} />
      </Column>
      <IconButton icon={X} color="textSecondary" label={t('remove')} onPress={onRemove} />
    </Row>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  frame: { padding: spacing.sm, borderRadius: radii.control, backgroundColor: colors.background },
}));

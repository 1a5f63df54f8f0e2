import { useMutation } from '@tanstack/react-query';
import PenLine from 'lucide-react-native/icons/pen-line';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { QueryView } from '@/components/QueryView';
import { Button, IconButton, Row, Sheet, Text, Touchable } from '@/components/ui';
import { signatures } from '@/database/schema/fieldwork';
import type { Signature } from '@/domain/signature';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { useDatabaseQuery, useServices } from '@/modules/services';
import { createStyleHook, radii, spacing } from '@/theme';

import { SignatureDialog } from './SignatureDialog';
import { keepSignature, listKeptSignatures, setSignatureDeleted } from './signatureService';
import { SignatureView } from './SignatureView';

interface SignaturePickerProps {
  isVisible: boolean;
  onSelect: (signature: Signature) => void;
  onClose: () => void;
}

/** A sheet of the user's own signatures. A new one is kept for next time. It closes on selection. */
export function SignaturePicker({
  isVisible,
  onSelect,
  onClose,
}: SignaturePickerProps): ReactElement {
  const { t } = useTranslation('signatures');
  const services = useServices();
  const dialog = useDisclosure();
  const keep = useMutation({
    mutationFn: (signature: Signature) => keepSignature(services, signature),
  });

  const selectSignature = (signature: Signature): void => {
    onClose();
    onSelect(signature);
  };

  const handleSign = (signature: Signature): void => {
    keep.mutate(signature);
    selectSignature(signature);
  };

  return (
    <>
      <Sheet isVisible={isVisible && !dialog.isOpen} title={t('own')} onClose={onClose}>
        <KeptSignatureList onSelect={selectSignature} />
        <Button icon={PenLine} label={t('create')} onPress={dialog.open} />
      </Sheet>
      {dialog.isOpen && (
        <SignatureDialog title={t('own')} onSign={handleSign} onClose={dialog.close} />
      )}
    </>
  );
}

function KeptSignatureList({ onSelect }: Pick<SignaturePickerProps, 'onSelect'>): ReactElement {
  const { t } = useTranslation(['signatures', 'common']);
  const styles = useStyles();
  const services = useServices();
  const showToast = useToast();
  const query = useDatabaseQuery({
    key: ['signatures'],
    tables: [signatures],
    read: listKeptSignatures,
  });
  const restore = useMutation({
    mutationFn: (id: string) => setSignatureDeleted(services, id, false),
  });
  const remove = useMutation({
    mutationFn: (id: string) => setSignatureDeleted(services, id, true),
    onSuccess: (_result, id) =>
      showToast({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => restore.mutate(id) },
      }),
  });

  return (
    <QueryView query={query}>
      {keptSignatures =>
        keptSignatures.length === 0 ? (
          <Text color="textSecondary">{t('empty')}</Text>
        ) : (
          keptSignatures.map(({ id, signature }, index) => (
            <Row key={id}>
              <Touchable
                aria-label={t('use', { number: index + 1 })}
                onPress={() => onSelect(signature)}
                style={styles.choice}
              >
                <SignatureView signature={signature} width={180} height={64} />
              </Touchable>
              <IconButton
                icon={Trash}
                color="textSecondary"
                label={t('delete', { number: index + 1 })}
                onPress={() => remove.mutate(id)}
              />
            </Row>
          ))
        )
      }
    </QueryView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  choice: {
    flex: 1,
    alignItems: 'center',
    padding: spacing.sm,
    borderWidth: 1,
    borderRadius: radii.control,
    borderColor: colors.controlBorder,
  },
}));

import { useMutation } from '@tanstack/react-query';
import Check from 'lucide-react-native/icons/check';
import MapPin from 'lucide-react-native/icons/map-pin';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import {
  Column,
  type FieldProps,
  IconButton,
  ListRow,
  PressableField,
  Row,
  SearchField,
  Sheet,
  Text,
} from '@/components/ui';
import { foldSearchText } from '@/domain/searchText';
import { useDisclosure } from '@/hooks/useDisclosure';
import { useToast } from '@/hooks/useToast';
import { useServices } from '@/modules/services';
import { spacing } from '@/theme';

import { forgetVillage, rememberVillage, useVillageNames } from './villageService';

interface VillageChoiceProps {
  value: string | null;
  onChange: (village: string | null) => void;
}

/** A sheet that offers the user's villages and takes a newly typed one. */
export function VillagePicker({
  isVisible,
  onClose,
  value,
  onChange,
}: VillageChoiceProps & { isVisible: boolean; onClose: () => void }): ReactElement {
  const { t } = useTranslation('work');
  const services = useServices();
  const remember = useMutation({ mutationFn: (name: string) => rememberVillage(services, name) });
  const handleChange = (village: string | null): void => {
    if (village) remember.mutate(village);
    onClose();
    onChange(village);
  };
  return (
    <Sheet isVisible={isVisible} title={t('village.label')} onClose={onClose} isTall isFlush>
      <VillageList value={value} onChange={handleChange} />
    </Sheet>
  );
}

export function VillageField({
  value,
  onChange,
  ...fieldProps
}: VillageChoiceProps & Partial<FieldProps>): ReactElement {
  const { t } = useTranslation('work');
  const sheet = useDisclosure();
  return (
    <>
      <PressableField
        label={t('village.label')}
        valueText={value}
        onPress={sheet.open}
        {...fieldProps}
      />
      <VillagePicker isVisible={sheet.isOpen} onClose={sheet.close} {...{ value, onChange }} />
    </>
  );
}

function VillageList({ value, onChange }: VillageChoiceProps): ReactElement {
  const { t } = useTranslation(['work', 'common']);
  const services = useServices();
  const showToast = useToast();
  const restore = useMutation({ mutationFn: (name: string) => rememberVillage(services, name) });
  const forget = useMutation({
    mutationFn: (name: string) => forgetVillage(services, name),
    onSuccess: (_result, name) =>
      showToast({
        message: t('village.forgotten', { name }),
        action: { label: t('common:undo'), onPress: () => restore.mutate(name) },
      }),
  });
  const { data: names = [] } = useVillageNames();
  const [query, setQuery] = useState('');
  const typedName = query.trim().replace(/\s+/g, ' ');
  const matchingNames = names.filter(name =>
    foldSearchText(name).includes(foldSearchText(typedName)),
  );
  return (
    <>
      <View style={styles.padded}>
        <SearchField label={t('village.search')} value={query} onChangeText={setQuery} />
      </View>
      {names.length === 0 && typedName === '' && (
        <Text variant="detail" color="textSecondary" style={styles.padded}>
          {t('village.emptyHint')}
        </Text>
      )}
      {typedName !== '' && !names.includes(typedName) && (
        <ListRow
          icon={Plus}
          title={t('village.add', { name: typedName })}
          trailing={null}
          onPress={() => onChange(typedName)}
        />
      )}
      {matchingNames.map(name => (
        <Row key={name} style={styles.row}>
          <Column isFlexible>
            <ListRow
              role="radio"
              aria-checked={name === value}
              icon={name === value ? Check : MapPin}
              title={name}
              trailing={null}
              onPress={() => onChange(name)}
            />
          </Column>
          <IconButton
            icon={Trash}
            color="textSecondary"
            label={t('village.forget', { name })}
            onPress={() => forget.mutate(name)}
          />
        </Row>
      ))}
      {value !== null && typedName === '' && (
        <ListRow
          icon={MapPinOff}
          tone="info"
          title={t('village.none')}
          trailing={null}
          onPress={() => onChange(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  padded: { paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
  row: { paddingRight: spacing.xs },
});

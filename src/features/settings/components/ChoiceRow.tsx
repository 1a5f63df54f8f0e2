import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type ChoiceProps, type IconComponent, ListRow, OptionSheet } from '@/components/ui';
import { useDisclosure } from '@/hooks/useDisclosure';

/** A setting's row, which shows its value and opens its options. */
export function ChoiceRow<Value extends string | number>({
  icon,
  title,
  ...choiceProps
}: ChoiceProps<Value> & { icon: IconComponent; title: string }): ReactElement {
  const { t } = useTranslation('settings');
  const sheet = useDisclosure();
  const selectedOption = choiceProps.options.find(option => option.value === choiceProps.value);
  return (
    <>
      <ListRow
        icon={icon}
        title={title}
        subtitle={selectedOption?.label ?? t('notChosen')}
        onPress={sheet.open}
      />
      <OptionSheet isVisible={sheet.isOpen} title={title} onClose={sheet.close} {...choiceProps} />
    </>
  );
}

import Copy from 'lucide-react-native/icons/copy';
import { type ReactElement, useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { IconButton, SelectField } from '@/components/ui';
import { useToast } from '@/hooks/useToast';
import {
  findPortalId,
  PORTAL_DIGIT_COUNTS,
  PORTAL_IDS,
  type PortalId,
} from '@/modules/applications';
import { usePorts } from '@/ports/PortsContext';

import type { ApplicationForm } from './useApplicationForm';

const OTHER_PORTAL = 'other';
const MAX_NUMBER_LENGTH = 40;
const MAX_TEXT_LENGTH = 120;

/** The portal, number, applicant and subject. */
export function IdentityFields({ form: { control } }: { form: ApplicationForm }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const { clipboard } = usePorts();
  const showToast = useToast();
  const portal = useController({ control, name: 'portal' });
  const [portalChoice, setPortalChoice] = useState<PortalId | typeof OTHER_PORTAL>(
    findPortalId(portal.field.value) ?? OTHER_PORTAL,
  );
  const numberText = useWatch({ control, name: 'number' }).trim();
  const digitCount = PORTAL_DIGIT_COUNTS[portalChoice];
  const hasUnusualLength =
    digitCount !== undefined && numberText !== '' && numberText.length !== digitCount;

  const copyNumber = (): void => {
    clipboard.setText(numberText);
    showToast({ message: t('common:copied') });
  };

  return (
    <>
      <SelectField
        label={t('portal')}
        options={([...PORTAL_IDS, OTHER_PORTAL] as const).map(value => ({
          value,
          label: t(`portals.${value}`),
        }))}
        value={portalChoice}
        onChange={choice => {
          if (choice !== portalChoice) portal.field.onChange(choice === OTHER_PORTAL ? '' : choice);
          setPortalChoice(choice);
        }}
      />
      {portalChoice === OTHER_PORTAL && (
        <FormTextField
          label={t('portalName')}
          maxLength={MAX_TEXT_LENGTH}
          control={control}
          name="portal"
          invalidMessage={t('portalRequired')}
        />
      )}
      <FormTextField
        label={t('number')}
        keyboardType={digitCount === undefined ? 'default' : 'number-pad'}
        autoCapitalize="characters"
        autoCorrect={false}
        maxLength={MAX_NUMBER_LENGTH}
        control={control}
        name="number"
        hint={hasUnusualLength ? t('numberLength', { digitCount }) : undefined}
        invalidMessage={t('numberRequired')}
        trailing={
          numberText !== '' && (
            <IconButton icon={Copy} label={t('copyNumber')} color="primary" onPress={copyNumber} />
          )
        }
      />
      <FormTextField
        label={t('applicant')}
        autoCapitalize="words"
        maxLength={MAX_TEXT_LENGTH}
        control={control}
        name="applicant"
        invalidMessage={t('applicantRequired')}
      />
      <FormTextField
        label={t('subject')}
        maxLength={MAX_TEXT_LENGTH}
        control={control}
        name="subject"
      />
    </>
  );
}

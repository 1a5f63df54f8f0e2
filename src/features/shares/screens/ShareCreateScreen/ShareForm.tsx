import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Link from 'lucide-react-native/icons/link';
import Send from 'lucide-react-native/icons/send';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import {
  Banner,
  Button,
  Column,
  ListRow,
  RowGroup,
  Screen,
  SegmentedControl,
  Slider,
  Text,
} from '@/components/ui';
import { hasErrorKind } from '@/domain/AppError';
import { useErrorMessage } from '@/hooks/useErrorMessage';
import { formatByteSize } from '@/i18n/quantities';
import { ITEM_ICONS } from '@/modules/items';
import { DEFAULT_EXPIRY_DAYS, MAX_EXPIRY_DAYS, MIN_EXPIRY_DAYS } from '@contracts/api/shares';
import { MAX_SHARE_PIN_LENGTH } from '@contracts/shareAccess';
import { sumFileBytes } from '@contracts/sharePayload';

import { TransferScreen } from '../../components/TransferScreen';
import { useShareCreation } from '../../hooks/useShareCreation';
import type { ShareSettings } from '../../services/createShareUpload';
import type { SelectedWork, ShareSelection } from '../../services/sharedRows';
import { shareFormSchema, type ShareFormValues } from '../../services/shareForm';
import { ShareResult } from './ShareResult';

const AUDIENCES = ['link', 'colleague'] as const;

interface ShareFormProps {
  selection: ShareSelection;
  work: SelectedWork;
}

function SelectionSummary({ selection, work }: ShareFormProps): ReactElement {
  const { t } = useTranslation('shares');
  const isWorkFile = 'workFileId' in selection;
  const [firstItem] = work.items;
  const sizeBytes = sumFileBytes(work.items);
  const details = [
    t('itemCount', { count: work.items.length }),
    sizeBytes > 0 && formatByteSize(sizeBytes),
    isWorkFile && t('create.withDetails'),
  ];
  return (
    <RowGroup>
      <ListRow
        icon={isWorkFile || !firstItem ? FolderOpen : ITEM_ICONS[firstItem.kind]}
        title={work.title}
        subtitle={details.filter(Boolean).join(' · ')}
      />
    </RowGroup>
  );
}

export function ShareForm({ selection, work }: ShareFormProps): ReactElement {
  const { t } = useTranslation(['shares', 'common', 'entitlements']);
  const navigation = useNavigation();
  const getErrorMessage = useErrorMessage();
  const { submit, cancel, clearError, isLookingUp, isUploading, fraction, error, createdShare } =
    useShareCreation(selection);
  const { control, handleSubmit, watch, setValue } = useForm<
    ShareFormValues,
    unknown,
    ShareSettings
  >({
    resolver: zodResolver(shareFormSchema),
    defaultValues: {
      audience: 'link',
      colleagueCode: '',
      pin: '',
      expiryDays: DEFAULT_EXPIRY_DAYS,
    },
  });
  const [audience, expiryDays] = watch(['audience', 'expiryDays']);

  if (createdShare) return <ShareResult share={createdShare} />;
  if (isUploading)
    return (
      <TransferScreen
        title={t('action')}
        status={t('create.uploading')}
        fraction={fraction}
        onCancel={cancel}
      />
    );

  const isAtLimit = hasErrorKind(error, 'shareLimitReached');
  const limitAction = {
    label: t('create.seeShares'),
    onPress: () => navigation.navigate('Shares'),
  };
  const footer = (
    <Column gap="md">
      {error && (
        <Banner
          tone="warning"
          message={getErrorMessage(error)}
          action={isAtLimit ? limitAction : undefined}
        />
      )}
      {isAtLimit && (
        <Button
          variant="secondary"
          label={t('entitlements:lock.showPrices')}
          onPress={() => navigation.navigate('Pro')}
        />
      )}
      <Button
        icon={audience === 'link' ? Link : Send}
        label={error ? t('common:retry') : t(`create.${audience}.submit`)}
        isBusy={isLookingUp}
        onPress={() => void handleSubmit(submit)()}
      />
    </Column>
  );

  return (
    <Screen title={t('action')} onBack={navigation.goBack} footer={footer}>
      <SelectionSummary selection={selection} work={work} />
      <SegmentedControl
        options={AUDIENCES.map(value => ({ value, label: t(`create.${value}.label`) }))}
        value={audience}
        onChange={value => {
          setValue('audience', value);
          clearError();
        }}
      />
      <Text variant="detail" color="textSecondary">
        {t(`create.${audience}.hint`)}
      </Text>
      {audience === 'colleague' && (
        <FormTextField
          control={control}
          name="colleagueCode"
          label={t('create.code')}
          invalidMessage={t('create.codeInvalid')}
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
      <FormTextField
        control={control}
        name="pin"
        label={t('create.pin')}
        hint={t('create.pinHint')}
        invalidMessage={t('pin.invalid')}
        keyboardType="number-pad"
        maxLength={MAX_SHARE_PIN_LENGTH}
      />
      <Slider
        label={t('create.expiry')}
        valueText={t('dayCount', { count: expiryDays })}
        value={expiryDays}
        min={MIN_EXPIRY_DAYS}
        max={MAX_EXPIRY_DAYS}
        step={1}
        onChange={value => setValue('expiryDays', Math.round(value))}
      />
    </Screen>
  );
}

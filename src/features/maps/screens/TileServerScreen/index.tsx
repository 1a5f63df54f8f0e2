import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormTextField } from '@/components/FormTextField';
import { Banner, Button, Screen, Slider } from '@/components/ui';
import {
  TILE_SERVER_ZOOM_RANGE,
  type TileServer,
  tileServerSchema,
} from '@/domain/maps/tileServer';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import { useMapPreferences, useUpdateMapPreferences } from '@/modules/map';
import type { ScreenProps } from '@/navigation/types';

const EMPTY_SERVER: TileServer = { urlTemplate: '', attribution: '', maxZoom: 19 };

export function TileServerScreen({ navigation }: ScreenProps<'TileServer'>): ReactElement {
  const { t } = useTranslation(['maps', 'common']);
  const showToast = useToast();
  const { userServer, server } = useMapPreferences();
  const updatePreferences = useUpdateMapPreferences();
  const { control, handleSubmit, formState } = useForm({
    values: userServer ?? EMPTY_SERVER,
    resolver: zodResolver(tileServerSchema),
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);

  function saveServer(nextServer: TileServer | null) {
    updatePreferences(
      { userServer: nextServer, isImageryVisible: true },
      {
        onSuccess: () => {
          releaseGuard();
          showToast({ message: t(nextServer ? 'common:saved' : 'server.removed') });
          navigation.goBack();
        },
      },
    );
  }

  return (
    <Screen
      title={t('server.title')}
      onBack={navigation.goBack}
      footer={<Button label={t('common:save')} onPress={handleSubmit(saveServer)} />}
    >
      <Banner message={t(server && !userServer ? 'server.replacesDefault' : 'server.intro')} />
      <FormTextField
        control={control}
        name="urlTemplate"
        label={t('server.address')}
        hint={t('server.addressHint')}
        invalidMessage={t('server.addressInvalid')}
        inputMode="url"
        autoCapitalize="none"
        autoCorrect={false}
        multiline
      />
      <FormTextField
        control={control}
        name="attribution"
        label={t('server.attribution')}
        hint={t('server.attributionHint')}
        invalidMessage={t('server.attributionMissing')}
      />
      <Controller
        control={control}
        name="maxZoom"
        render={({ field }) => (
          <Slider
            label={t('server.maxZoom')}
            valueText={String(field.value)}
            {...TILE_SERVER_ZOOM_RANGE}
            step={1}
            value={field.value}
            onChange={field.onChange}
          />
        )}
      />
      {userServer && (
        <Button variant="danger" label={t('server.remove')} onPress={() => saveServer(null)} />
      )}
    </Screen>
  );
}

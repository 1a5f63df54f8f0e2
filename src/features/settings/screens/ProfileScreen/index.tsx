import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { QueryScreen } from '@/components/QueryView';
import { Button, Screen } from '@/components/ui';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { type Profile, saveProfile, useProfile } from '@/modules/profile';
import { useServices } from '@/modules/services';
import type { ScreenProps } from '@/navigation/types';

const trimmedText = z.string().trim();
const schema = z.object({
  name: trimmedText,
  post: trimmedText,
  halka: trimmedText,
  tehsil: trimmedText,
});

export function ProfileScreen({ navigation }: ScreenProps<'Profile'>): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <QueryScreen query={useProfile()} title={t('profile.title')} onBack={navigation.goBack}>
      {profile => <ProfileForm profile={profile} />}
    </QueryScreen>
  );
}

function ProfileForm({ profile }: { profile: Profile }): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { ...profile, post: profile.post || t('profile.defaultPost') },
  });
  const releaseGuard = useDiscardGuard(formState.isDirty);
  const save = useMutation({
    mutationFn: (values: Profile) => saveProfile(services, values),
    onSuccess: () => {
      releaseGuard();
      navigation.goBack();
    },
  });
  return (
    <Screen
      title={t('profile.title')}
      subtitle={t('profile.hint')}
      onBack={navigation.goBack}
      footer={
        <Button
          label={t('common:save')}
          isBusy={save.isPending}
          onPress={handleSubmit(values => save.mutate(values))}
        />
      }
    >
      {schema.keyof().options.map(name => (
        <FormTextField key={name} control={control} name={name} label={t(`profile.${name}`)} />
      ))}
    </Screen>
  );
}

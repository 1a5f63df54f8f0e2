import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { APPLICATION_STATUSES } from '@/database/schema/applications';
import { normalizeDigits } from '@/domain/numbers';
import { useDiscardGuard } from '@/hooks/useDiscardGuard';
import { useToast } from '@/hooks/useToast';
import {
  type ApplicationFields,
  createApplication,
  updateApplication,
} from '@/modules/applications';
import { useServices } from '@/modules/services';

const formSchema = z.object({
  number: z.string().trim().min(1).overwrite(normalizeDigits),
  portal: z.string().trim().min(1),
  applicant: z.string().trim().min(1),
  subject: z.string().trim(),
  status: z.enum(APPLICATION_STATUSES),
  lastChecked: z.date().nullable(),
  dueAt: z.date().nullable(),
  workFileId: z.string().nullable(),
});

export type ApplicationForm = UseFormReturn<ApplicationFields>;

interface ApplicationEditor {
  form: ApplicationForm;
  isSaving: boolean;
  save: () => void;
  /** Deletes the application and offers Undo. */
  remove: (applicationId: string) => void;
}

/** Saving and deleting both leave the screen. */
export function useApplicationForm(
  applicationId: string | undefined,
  defaultValues: ApplicationFields,
): ApplicationEditor {
  const { t } = useTranslation(['applications', 'common']);
  const navigation = useNavigation();
  const services = useServices();
  const showToast = useToast();
  const form = useForm<ApplicationFields>({
    defaultValues,
    // A status recorded on the portal's screen arrives while this form is still open.
    values: defaultValues,
    resetOptions: { keepDirtyValues: true },
    resolver: zodResolver(formSchema),
  });
  const releaseGuard = useDiscardGuard(form.formState.isDirty);

  function leaveScreen(): void {
    releaseGuard();
    navigation.goBack();
  }

  const save = useMutation({
    mutationFn: (fields: ApplicationFields) =>
      applicationId
        ? updateApplication(services, applicationId, fields)
        : createApplication(services, fields),
    onSuccess: () => {
      showToast({ message: t('common:saved') });
      leaveScreen();
    },
  });
  const restore = useMutation({
    mutationFn: (id: string) => updateApplication(services, id, { deletedAt: null }),
  });
  const remove = useMutation({
    mutationFn: (id: string) =>
      updateApplication(services, id, { deletedAt: services.ports.clock.now() }),
    onSuccess: (_result, id) => {
      showToast({
        message: t('deleted'),
        action: { label: t('common:undo'), onPress: () => restore.mutate(id) },
      });
      leaveScreen();
    },
  });

  return {
    form,
    isSaving: save.isPending,
    save: form.handleSubmit(fields => save.mutate(fields)),
    remove: remove.mutate,
  };
}

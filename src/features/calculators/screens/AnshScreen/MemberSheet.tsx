import { zodResolver } from '@hookform/resolvers/zod';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { FormTextField } from '@/components/FormTextField';
import { Button, ChipGroup, Field, Sheet } from '@/components/ui';
import {
  type FamilyMember,
  familyMemberSchema,
  listHeirs,
  parseShare,
  RELATIONS,
} from '@/domain/ansh';
import { useToast } from '@/hooks/useToast';
import { usePorts } from '@/ports/PortsContext';

import { NumberField } from '../../components/NumberField';

const MAX_NAME_LENGTH = 60;
const OTHER_RELATION = 'heir';

const formSchema = z.object({
  name: z.string().trim().min(1),
  relation: familyMemberSchema.shape.relation,
  shareText: z
    .string()
    .trim()
    .refine(text => text === '' || parseShare(text) !== null),
});

type MemberValues = z.infer<typeof formSchema>;

/** The member to edit or, without `member`, the parent of a new one. */
export interface MemberTarget {
  parentId: string | null;
  member?: FamilyMember;
}

interface MemberSheetProps {
  target: MemberTarget;
  members: FamilyMember[];
  onSave: (member: FamilyMember) => void;
  onRemove: (member: FamilyMember) => void;
  onClose: () => void;
}

export function MemberSheet(props: MemberSheetProps): ReactElement {
  const { t } = useTranslation('calculators');
  const { target, members, onClose } = props;
  const parent = members.find(({ id }) => id === target.parentId);
  const newMemberTitle = parent
    ? t('familyTree.addHeirOf', { name: parent.name })
    : t('familyTree.addHolder');
  const title = target.member ? t('familyTree.edit', { name: target.member.name }) : newMemberTitle;
  return (
    <Sheet isVisible title={title} onClose={onClose} isPersistent>
      <MemberForm {...props} parent={parent} />
    </Sheet>
  );
}

function MemberForm({
  target: { parentId, member },
  members,
  parent,
  onSave,
  onRemove,
  onClose,
}: MemberSheetProps & { parent?: FamilyMember }): ReactElement {
  const { t } = useTranslation(['calculators', 'common']);
  const { createUuid } = usePorts();
  const showToast = useToast();
  const { control, handleSubmit, reset } = useForm<MemberValues>({
    defaultValues: member ?? { name: '', relation: parent ? 'son' : null, shareText: '' },
    resolver: zodResolver(formSchema),
  });

  const saveMember = (values: MemberValues): void =>
    onSave({ ...values, parentId, id: member?.id ?? createUuid() });
  const saveAndClose = handleSubmit(values => {
    saveMember(values);
    onClose();
  });
  const saveAndContinue = handleSubmit(values => {
    saveMember(values);
    showToast({ message: t('familyTree.added', { name: values.name }) });
    reset({ ...values, name: '' });
  });

  return (
    <>
      <FormTextField
        control={control}
        name="name"
        label={t('name')}
        autoCapitalize="words"
        maxLength={MAX_NAME_LENGTH}
        invalidMessage={t('nameRequired')}
      />
      {parent && (
        <Controller
          control={control}
          name="relation"
          render={({ field }) => (
            <Field label={t('familyTree.relation')}>
              <ChipGroup
                isWrapping
                options={([...RELATIONS, OTHER_RELATION] as const).map(value => ({
                  value,
                  label: t(`familyTree.relations.${value}`),
                }))}
                value={field.value ?? OTHER_RELATION}
                onChange={value => field.onChange(value === OTHER_RELATION ? null : value)}
              />
            </Field>
          )}
        />
      )}
      <Controller
        control={control}
        name="shareText"
        render={({ field, fieldState }) => (
          <NumberField
            label={t('familyTree.share')}
            placeholder={t('familyTree.sharePlaceholder')}
            hint={
              parent
                ? t('familyTree.heirShareHint', { name: parent.name })
                : t('familyTree.holderShareHint')
            }
            extraKeys={['/', '%']}
            isUnfinished={false}
            value={field.value}
            onChangeText={field.onChange}
            error={fieldState.error && t('invalid.share')}
          />
        )}
      />
      <Button label={t(member ? 'common:done' : 'common:add')} onPress={saveAndClose} />
      {member ? (
        <Button
          variant="danger"
          icon={Trash2}
          label={t(
            listHeirs(members, member.id).length > 0
              ? 'familyTree.removeWithHeirs'
              : 'familyTree.remove',
          )}
          onPress={() => {
            onClose();
            onRemove(member);
          }}
        />
      ) : (
        <Button variant="text" label={t('familyTree.addAnother')} onPress={saveAndContinue} />
      )}
    </>
  );
}

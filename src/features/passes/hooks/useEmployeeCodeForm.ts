import { zodResolver } from '@hookform/resolvers/zod';
import { type Control, useForm, useWatch } from 'react-hook-form';
import { z } from 'zod';

import { normalizeDigits } from '@/domain/numbers';
import type { Account } from '@contracts/api/accounts';
import type { PassKind } from '@contracts/api/entitlements';
import { employeeCodeSchema, needsEmployeeCode } from '@contracts/api/purchases';

const fieldSchema = z.string().transform(normalizeDigits).pipe(employeeCodeSchema);
const formSchema = z.object({ employeeCode: fieldSchema });

interface EmployeeCodeForm {
  control: Control<z.infer<typeof formSchema>>;
  /** Null while the field is invalid, and for a pass that has no code. */
  employeeCode: string | null;
  /** Runs `action` with the code, unless the field is invalid and shows its error instead. */
  submit: (action: (employeeCode: string | null) => unknown) => void;
}

/** The field starts with the code of the account's newest pass of this kind. */
export function useEmployeeCodeForm(account: Account | null, passKind: PassKind): EmployeeCodeForm {
  const newestPass = account?.entitlements.filter(period => period.passKind === passKind).at(-1);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    values: { employeeCode: newestPass?.employeeCode ?? '' },
    resetOptions: { keepDirtyValues: true },
  });
  const text = useWatch({ control, name: 'employeeCode' });
  return {
    control,
    employeeCode: fieldSchema.safeParse(text).data ?? null,
    submit: action =>
      void (needsEmployeeCode(passKind)
        ? handleSubmit(values => action(values.employeeCode))()
        : action(null)),
  };
}

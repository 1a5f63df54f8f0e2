import { createRequiredContext } from './createRequiredContext';

export interface Toast {
  message: string;
  isError?: boolean;
  action?: { label: string; onPress: () => void };
}

/** `useToast()` returns the function that shows a toast, or hides it when given null. */
export const [ToastContext, useToast] =
  createRequiredContext<(toast: Toast | null) => void>('ToastContext');

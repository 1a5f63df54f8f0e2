import { createRequiredContext } from './createRequiredContext';

export interface ConfirmOptions {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

/** `useConfirm()` returns the function that asks, and resolves to true if the user confirms. */
export const [ConfirmContext, useConfirm] =
  createRequiredContext<(options: ConfirmOptions) => Promise<boolean>>('ConfirmContext');

export interface ConfirmDialogProps {
  isVisible: boolean;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel: string;
  isDestructive: boolean;
  colors: { surface: string; text: string; primary: string; danger: string };
  onConfirm: () => void;
  onCancel: () => void;
}

/** Shown while mounted. It calls exactly one of `onSelect` and `onCancel`. */
export interface DateTimeDialogProps {
  mode: 'date' | 'time';
  value: Date;
  locale: string;
  confirmLabel: string;
  cancelLabel: string;
  colorScheme: 'light' | 'dark';
  colors: { surface: string; primary: string; scrim: string };
  onSelect: (value: Date) => void;
  onCancel: () => void;
}

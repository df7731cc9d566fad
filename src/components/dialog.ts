import { createStore } from 'zustand';

import type { ButtonVariant } from './Button';
import { waitForModalDismissal } from './waitForModalDismissal';

interface DialogContent {
  title: string;
  message?: string;
  cancelLabel?: string;
}

interface DialogChoice<Value> {
  label: string;
  value: Value;
  variant?: ButtonVariant;
}

interface OpenDialog extends DialogContent {
  buttons: { label: string; variant?: ButtonVariant; onPress: () => void }[];
  onCancel: () => void;
}

export const dialogStore = createStore<{ dialog: OpenDialog | null }>(() => ({ dialog: null }));

/** Resolves with the chosen value, or undefined if the user cancels. */
export function showDialog<const Value>({
  choices,
  ...content
}: DialogContent & { choices: DialogChoice<Value>[] }): Promise<Value | undefined> {
  dialogStore.getState().dialog?.onCancel();

  return new Promise((resolve) => {
    function closeDialog(value?: Value): void {
      dialogStore.setState({ dialog: null });
      resolve(waitForModalDismissal().then(() => value));
    }
    const buttons = choices.map(({ value, ...button }) => ({
      ...button,
      onPress: () => closeDialog(value),
    }));
    dialogStore.setState({ dialog: { ...content, buttons, onCancel: () => closeDialog() } });
  });
}

export async function confirmAction({
  confirmLabel,
  isDestructive = false,
  ...content
}: DialogContent & { confirmLabel: string; isDestructive?: boolean }): Promise<boolean> {
  const variant = isDestructive ? 'destructive' : 'primary';
  const choice = await showDialog({
    ...content,
    choices: [{ label: confirmLabel, value: true, variant }],
  });
  return choice === true;
}

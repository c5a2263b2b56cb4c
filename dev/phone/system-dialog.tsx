import type { ReactNode } from 'react';
import { create } from 'zustand';

interface DialogContent {
  title: string;
  body?: ReactNode;
  buttons: string[];
}

interface OpenDialog extends DialogContent {
  resolve(button: string | null): void;
}

const useOpenDialog = create<OpenDialog | null>(() => null);

/** Resolves to the label of the pressed button, or to null if the dialog was dismissed. */
export function showSystemDialog(content: DialogContent): Promise<string | null> {
  closeSystemDialog(null);
  return new Promise((resolve) => useOpenDialog.setState({ ...content, resolve }, true));
}

export function isSystemDialogOpen(): boolean {
  return useOpenDialog.getState() !== null;
}

export function closeSystemDialog(button: string | null): void {
  useOpenDialog.getState()?.resolve(button);
  useOpenDialog.setState(null, true);
}

/** Stands in for what Android shows over the app: prompts, the player and the share sheet. */
export function SystemDialog(): ReactNode {
  const dialog = useOpenDialog();
  if (dialog === null) return null;

  return (
    <dialog
      className="system-dialog"
      aria-label={dialog.title}
      ref={(element) => element?.showModal()}
      onCancel={() => closeSystemDialog(null)}
    >
      <h1>{dialog.title}</h1>
      {dialog.body}
      <footer>
        {dialog.buttons.map((label) => (
          <button key={label} onClick={() => closeSystemDialog(label)}>
            {label}
          </button>
        ))}
      </footer>
    </dialog>
  );
}

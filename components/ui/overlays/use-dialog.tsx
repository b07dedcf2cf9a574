import { useOpenOverlay } from '@/hooks/use-overlay';

import { Dialog, type Question } from './dialog';

type Confirmation = { title: string; message?: string; confirmLabel: string; danger?: boolean };

export type Dialogs = {
  /** Gives the chosen value, or null if the dialog was left without one. */
  choose: <Answer>(question: Question<Answer>) => Promise<Answer | null>;
  confirm: (confirmation: Confirmation) => Promise<boolean>;
};

export function useDialog(): Dialogs {
  const open = useOpenOverlay();
  const choose: Dialogs['choose'] = (question) =>
    new Promise((resolve) =>
      open(<Dialog {...question} onAnswer={resolve} />, () => resolve(null)),
    );
  return {
    choose,
    async confirm({ confirmLabel: label, danger, ...text }) {
      const variant = danger ? 'danger' : 'primary';
      return (await choose({ ...text, choices: [{ value: true, label, variant }] })) ?? false;
    },
  };
}

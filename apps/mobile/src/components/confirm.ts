import { create } from 'zustand';
import { i18n } from '@/i18n/i18n';

export interface ConfirmRequest {
  title: string;
  message?: string;
  /** Name the action, such as "Delete stage". */
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
}

interface OpenQuestion extends ConfirmRequest {
  resolve: (confirmed: boolean) => void;
}

export const useOpenQuestion = create<{ question?: OpenQuestion }>(() => ({}));

/** Resolves to false if the user closes the sheet, or if another question replaces this one. */
export function askToConfirm(request: ConfirmRequest): Promise<boolean> {
  answerQuestion(false);
  return new Promise((resolve) => useOpenQuestion.setState({ question: { ...request, resolve } }));
}

export function answerQuestion(confirmed: boolean): void {
  useOpenQuestion.getState().question?.resolve(confirmed);
  useOpenQuestion.setState({ question: undefined });
}

export function askToDiscard(): Promise<boolean> {
  return askToConfirm({
    title: i18n.t('discard.title'),
    message: i18n.t('discard.message'),
    confirmLabel: i18n.t('discard.confirm'),
    cancelLabel: i18n.t('discard.cancel'),
    destructive: true,
  });
}

import { errorBody } from '@hiredeck/contract';
import { onlineManager } from '@tanstack/react-query';
import type { AxiosError } from 'axios';
import { get, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { showToast } from '@/components/toast';
import { i18n } from '@/i18n/i18n';
import { problemOf, RequestFailure } from './RequestFailure';

export type FormHandle<Values extends FieldValues> = Pick<UseFormReturn<Values>, 'setError' | 'getValues'>;

export function failureFrom({ response, code }: AxiosError): RequestFailure {
  if (response) {
    const { status } = response;
    // A proxy's error page is not in the contract's shape.
    const body = errorBody.safeParse(response.data).data;
    return new RequestFailure({ status, code: 'server', message: i18n.t('outbox:failure.server'), ...body });
  }
  const silence = code === 'ECONNABORTED' || code === 'ETIMEDOUT' ? 'timeout' : 'unreachable';
  const cause = onlineManager.isOnline() ? silence : 'offline';
  return new RequestFailure({ status: 0, code: cause, message: i18n.t(`outbox:failure.${cause}`) });
}

export function describeFailure(error: unknown): string {
  return problemOf(error)?.message ?? i18n.t('outbox:failure.unexpected');
}

/** Puts each field's message beside that field of `form`, and anything else in a toast. */
export function reportFailure<Values extends FieldValues>(error: unknown, form?: FormHandle<Values>): void {
  const problem = problemOf(error);
  const fields = Object.entries(problem?.fields ?? {});
  const placed = fields.filter(([name]) => form && get(form.getValues(), name) !== undefined);
  placed.forEach(([name, message], index) =>
    form?.setError(name as Path<Values>, { type: 'server', message }, { shouldFocus: index === 0 }),
  );
  const unplaced = fields.find((field) => !placed.includes(field));
  if (placed.length > 0 && !unplaced) return;
  showToast({ message: describeFailure(error), tone: 'bad' });
}

import type { OnlineRouteName, RouteRequest, RouteResponse } from '@hiredeck/contract';
import { hashKey, useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useRef } from 'react';
import type { FieldValues } from 'react-hook-form';
import { call } from './call';
import { newId } from './device';
import { reportFailure, type FormHandle } from './failures';
import type { LocalFile } from './LocalFile';
import { refresh } from './refresh';
import { isTemporary, problemOf } from './RequestFailure';

type Variables<Name extends OnlineRouteName> = RouteRequest<Name> & { file?: LocalFile };

interface Options<Name extends OnlineRouteName, Values extends FieldValues> {
  /** Receives the server's messages by field. */
  form?: FormHandle<Values>;
  onSuccess?: (result: RouteResponse<Name>) => unknown;
  /** Replaces the default, which is `reportFailure`. */
  onError?: (error: Error) => void;
}

/** A write that needs the server's answer. Success refreshes what is on screen, and failure is shown. */
export function useOnlineWrite<Name extends OnlineRouteName, Values extends FieldValues = FieldValues>(
  name: Name,
  { form, onSuccess, onError }: Options<Name, Values> = {},
): UseMutationResult<RouteResponse<Name>, Error, Variables<Name>> {
  // Sending the same thing again after a lost answer reuses its key, so that it happens once.
  const unanswered = useRef(new Map<string, string>());

  async function send(variables: Variables<Name>): Promise<RouteResponse<Name>> {
    const fingerprint = hashKey([name, variables]);
    const idempotencyKey = unanswered.current.get(fingerprint) ?? newId();
    unanswered.current.set(fingerprint, idempotencyKey);
    try {
      const result = await call(name, variables, { file: variables.file, idempotencyKey });
      refresh();
      await onSuccess?.(result);
      unanswered.current.delete(fingerprint);
      return result;
    } catch (error) {
      const problem = problemOf(error);
      if (problem && !isTemporary(problem)) unanswered.current.delete(fingerprint);
      throw error;
    }
  }

  return useMutation({
    mutationFn: send,
    onError: (error) => (onError ? onError(error) : reportFailure(error, form)),
  });
}

import type { ErrorBody } from '@hiredeck/contract';

/** The server's error with its HTTP status. Status 0 means that no answer came. */
export interface Problem extends ErrorBody {
  status: number;
}

export class RequestFailure extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message);
    this.name = 'RequestFailure';
  }
}

export function problemOf(error: unknown): Problem | undefined {
  return error instanceof RequestFailure ? error.problem : undefined;
}

/** Whether the same request may succeed later. */
export function isTemporary({ status }: Problem): boolean {
  return status === 0 || status === 408 || status === 429 || status >= 500;
}

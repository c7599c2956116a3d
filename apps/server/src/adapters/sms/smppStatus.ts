import type { SendFailure } from '../delivery';

const QUEUE_FULL = 0x14;
const THROTTLED = 0x58;
/** Not bound, system error, submit failed, and temporary application error. */
const PASSING = [0x04, 0x08, 0x45, 0x64];
const BAD_LOGIN = [0x0e, 0x0f];
const REFUSALS: Record<number, string> = {
  0x01: 'The SMS provider says the text is too long.',
  0x0a: 'The SMS provider does not allow this sender.',
  0x0b: 'The SMS provider says this number is not valid.',
};

function code(status: number): string {
  return `code 0x${status.toString(16).padStart(2, '0')}`;
}

export function asksToSlowDown(status: number): boolean {
  return status === THROTTLED || status === QUEUE_FULL;
}

export function submitFailure(status: number): SendFailure {
  if (asksToSlowDown(status) || PASSING.includes(status)) {
    return { outcome: 'temporary', reason: `The SMS provider can't take texts just now (${code(status)}).` };
  }
  return {
    outcome: 'permanent',
    reason: REFUSALS[status] ?? `The SMS provider refused the text (${code(status)}).`,
  };
}

export function bindFailure(status: number): SendFailure {
  return BAD_LOGIN.includes(status)
    ? { outcome: 'permanent', reason: 'The SMS provider refused the system id or password.' }
    : { outcome: 'temporary', reason: `The SMS provider refused the connection (${code(status)}).` };
}

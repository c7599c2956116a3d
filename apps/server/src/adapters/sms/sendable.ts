import { countSmsParts } from '@hiredeck/contract';
import { z } from 'zod';
import type { SendFailure } from '../delivery';
import type { OutgoingSms } from './gateway';

export const MAX_SMS_PARTS = 10;

function flawIn({ to, text }: OutgoingSms): string | null {
  if (!z.e164().safeParse(to).success) return 'The phone number is not in international format.';
  if (!text.trim()) return 'The message is empty.';
  if (countSmsParts(text) > MAX_SMS_PARTS) return `A text can have at most ${MAX_SMS_PARTS} parts.`;
  return null;
}

export function refuseUnsendableSms(sms: OutgoingSms): SendFailure | null {
  const reason = flawIn(sms);
  return reason ? { outcome: 'permanent', reason } : null;
}

import { isE164, PHONE_HINT } from '@hiredeck/contract';
import { and, eq, isNull, or, sql, type SQL } from 'drizzle-orm';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { candidates, type CandidateRow } from '../../db/schema/candidates';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';
import { invalid } from '../../platform/refusal';

type Contact = Pick<CandidateRow, 'email' | 'phone'>;

export function internationalPhone({ workspace: { country } }: Reading, phone: string | null): string | null {
  if (!phone || isE164(phone)) return phone;
  const parsed = isSupportedCountry(country) ? parsePhoneNumberFromString(phone, country) : undefined;
  if (!parsed?.isPossible()) throw invalid('phone', PHONE_HINT);
  return parsed.number;
}

/** The same email is the same person. Phones are compared only where an email is missing, and blanks never match. */
export function isSamePerson({ email, phone }: Contact): SQL {
  const byPhone = phone
    ? and(eq(candidates.phone, phone), email ? isNull(candidates.email) : undefined)
    : undefined;
  return or(email ? eq(candidates.email, email) : undefined, byPhone) ?? sql`false`;
}

export async function findOnJob(
  ctx: Reading,
  jobId: string,
  contact: Contact,
): Promise<CandidateRow | undefined> {
  const matches = await ctx.db
    .select()
    .from(candidates)
    .where(within(ctx, candidates, eq(candidates.job_id, jobId), isSamePerson(contact)))
    .orderBy(candidates.applied_at);
  return matches.find(({ email }) => email === contact.email) ?? matches[0];
}

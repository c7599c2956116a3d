import { isE164, PHONE_HINT } from '@hiredeck/contract';
import { and, eq, isNull, ne, or, sql, type SQL } from 'drizzle-orm';
import { isSupportedCountry, parsePhoneNumberFromString } from 'libphonenumber-js';
import { holdLock } from '../../db/database';
import { candidates, type CandidateRow } from '../../db/schema/candidates';
import { within } from '../../db/scope';
import type { Reading, Writing } from '../../platform/context';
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

/** Until commit, nobody else adds an email or phone to this job. */
export async function lockContacts(ctx: Writing, jobId: string): Promise<void> {
  await holdLock(ctx.db, `applications ${jobId}`);
}

export async function findOnJob(
  ctx: Reading,
  jobId: string,
  contact: Contact,
  exceptId?: string,
): Promise<CandidateRow | undefined> {
  const matches = await ctx.db
    .select()
    .from(candidates)
    .where(
      within(
        ctx,
        candidates,
        eq(candidates.job_id, jobId),
        isSamePerson(contact),
        exceptId ? ne(candidates.id, exceptId) : undefined,
      ),
    )
    .orderBy(candidates.applied_at);
  return matches.find(({ email }) => email === contact.email) ?? matches[0];
}

import { eq } from 'drizzle-orm';
import { candidates, type CandidateRow } from '../../db/schema/candidates';
import type { Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { invalid } from '../../platform/refusal';
import { findOnJob, internationalPhone } from './contact';

const FIELDS = ['first_name', 'last_name', 'email', 'phone'] as const;

export async function editContact(
  ctx: Writing,
  candidate: CandidateRow,
  changes: Partial<Pick<CandidateRow, (typeof FIELDS)[number]>>,
): Promise<void> {
  const { first_name, last_name, email, phone } = { ...candidate, ...changes };
  const edited = { first_name, last_name, email, phone: internationalPhone(ctx, phone) };
  const fields = FIELDS.filter((field) => edited[field] !== candidate[field]);
  if (fields.length === 0) return;
  if (fields.includes('email') || fields.includes('phone')) {
    const twin = await findOnJob(ctx, candidate.job_id, edited, candidate.id);
    if (email && twin?.email === email)
      throw invalid('email', 'Another candidate on this job has that address.');
    if (twin) throw invalid('phone', 'Another candidate on this job has that number.');
  }
  await ctx.db
    .update(candidates)
    .set({ ...edited, updated_at: ctx.now })
    .where(eq(candidates.id, candidate.id));
  await raise(ctx, 'candidate.edited', candidate, { fields });
}

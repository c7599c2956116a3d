import type { Candidate } from '@hiredeck/contract';
import { eq, getTableColumns, ne, sql } from 'drizzle-orm';
import { answers, candidates, cvs } from '../../db/schema/candidates';
import { files } from '../../db/schema/files';
import { jobs } from '../../db/schema/jobs';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';
import { notFound } from '../../platform/refusal';
import { isSamePerson } from './contact';

const job_title = sql<string>`(select title from ${jobs} where jobs.id = candidates.job_id)`;

/** What a list shows of each candidate. */
export const summaryColumns = {
  ...getTableColumns(candidates),
  job_title,
  tags: sql<string[]>`array(select name from tags where tags.id = any(candidates.tag_ids) order by key)`,
};

export async function readCandidate(ctx: Reading, id: string): Promise<Candidate> {
  const [row] = await ctx.db
    .select({ summary: summaryColumns, cv_text: cvs.text, cv_file: files })
    .from(candidates)
    .leftJoin(cvs, eq(cvs.candidate_id, candidates.id))
    .leftJoin(files, eq(files.id, cvs.file_id))
    .where(within(ctx, candidates, eq(candidates.id, id)));
  if (!row) throw notFound('candidate');
  const { summary, cv_text, cv_file } = row;
  const given = await ctx.db
    .select()
    .from(answers)
    .where(within(ctx, answers, eq(answers.candidate_id, id)))
    .orderBy(answers.position);
  const linked = await ctx.db
    .select({ id: candidates.id, stage_id: candidates.stage_id, job_title })
    .from(candidates)
    .where(within(ctx, candidates, ne(candidates.job_id, summary.job_id), isSamePerson(summary)));
  return { ...summary, cv_text, cv_file, answers: given, linked };
}

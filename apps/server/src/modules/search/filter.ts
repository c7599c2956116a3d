import type { ParsedRequestOf, Routes } from '@hiredeck/contract';
import { sql, type SQL } from 'drizzle-orm';
import { isAnyOf } from '../../db/database';
import { candidates } from '../../db/schema/candidates';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';
import { tagsNamed } from '../tags/ensureTags';

export type CandidateQuery = ParsedRequestOf<Routes['listCandidates']>['query'];

const ACCENTS = '[\u0300-\u036f]';

function folded(text: SQL): SQL {
  return sql`lower(regexp_replace(normalize(${text}, nfkd), ${ACCENTS}, '', 'g'))`;
}

const contactText = folded(
  sql`concat_ws(' ', ${candidates.first_name}, ${candidates.last_name}, ${candidates.email}, ${candidates.phone})`,
);

export async function matching(ctx: Reading, { job, stage, tag, q = '' }: CandidateQuery): Promise<SQL> {
  const tagIds = tag && (await tagsNamed(ctx, tag)).map(({ id }) => id);
  return within(
    ctx,
    candidates,
    job && oneOf(candidates.job_id, job),
    stage && oneOf(candidates.stage_id, stage),
    tagIds && sql`${candidates.tag_ids} && ${sql.param(tagIds)}`,
    ...q
      .split(/\s+/)
      .filter(Boolean)
      .map((word) => sql`strpos(${contactText}, ${folded(sql`${word}::text`)}) > 0`),
  );
}

/** Plain equality lets the planner read an index in order, which `any` does not. */
function oneOf(column: typeof candidates.job_id | typeof candidates.stage_id, ids: string[]): SQL {
  return ids.length === 1 ? sql`${column} = ${ids[0]}` : isAnyOf(column, ids);
}

import type { ParsedRequestOf, Routes } from '@hiredeck/contract';
import { sql, type SQL } from 'drizzle-orm';
import { folded } from '../../db/columns';
import { isAnyOf } from '../../db/database';
import { candidates } from '../../db/schema/candidates';
import { within } from '../../db/scope';
import type { Reading } from '../../platform/context';
import { tagsNamed } from '../tags/ensureTags';

export type CandidateQuery = ParsedRequestOf<Routes['listCandidates']>['query'];

/** Folding can turn a look-alike into a wildcard, so wildcards are escaped after it. */
function hasInContactText(word: string): SQL {
  const escaped = sql`regexp_replace(${folded(sql`${word}::text`)}, '([%_#])', '#\\1', 'g')`;
  return sql`${candidates.contact_text} like '%' || ${escaped} || '%' escape '#'`;
}

/** Phone numbers are stored in international form, but typed with brackets, dashes and a national 0. */
function hasWord(word: string): SQL {
  const digits = /^[\d()+.-]+$/.test(word) && word.replace(/\D/g, '').replace(/^0+/, '');
  if (!digits || digits === word) return hasInContactText(word);
  return sql`(${hasInContactText(word)} or ${hasInContactText(digits)})`;
}

export async function matching(ctx: Reading, { job, stage, tag, q = '' }: CandidateQuery): Promise<SQL> {
  const tagIds = tag && (await tagsNamed(ctx, tag)).map(({ id }) => id);
  return within(
    ctx,
    candidates,
    job && oneOf(candidates.job_id, job),
    stage && oneOf(candidates.stage_id, stage),
    tagIds && sql`${candidates.tag_ids} && ${sql.param(tagIds)}`,
    ...q.split(/\s+/).filter(Boolean).map(hasWord),
  );
}

/** Plain equality lets the planner read an index in order, which `any` does not. */
function oneOf(column: typeof candidates.job_id | typeof candidates.stage_id, ids: string[]): SQL {
  return ids.length === 1 ? sql`${column} = ${ids[0]}` : isAnyOf(column, ids);
}

import { index, pgTable, smallint, uuid } from 'drizzle-orm/pg-core';
import { bytes } from '../columns';
import { workspaceId } from './accounts';
import { candidateId } from './candidates';

/** All that scoring needs of a candidate, so that rescoring never reads a CV again. */
export const fitDigests = pgTable(
  'fit_digests',
  {
    candidate_id: candidateId().primaryKey(),
    workspace_id: workspaceId(),
    job_id: uuid().notNull(),
    version: smallint().notNull(),
    digest: bytes().notNull(),
    answered: smallint().notNull(),
    asked: smallint().notNull(),
  },
  (table) => [index().on(table.job_id)],
);
export type FitDigestRow = typeof fitDigests.$inferSelect;

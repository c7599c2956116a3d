import type { CandidateOrigin, FitState, QuestionType } from '@hiredeck/contract';
import { sql, type NotNull } from 'drizzle-orm';
import {
  boolean,
  doublePrecision,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uniqueIndex,
  uuid,
  type PgUUIDBuilderInitial,
} from 'drizzle-orm/pg-core';
import { folded, instant, primaryId } from '../columns';
import { workspaceId } from './accounts';
import { jobs } from './jobs';
import { stages } from './stages';

export const candidates = pgTable(
  'candidates',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid()
      .notNull()
      .references(() => jobs.id),
    stage_id: uuid()
      .notNull()
      .references(() => stages.id),
    stage_version: integer().notNull().default(1),
    stage_entered_at: instant().notNull(),
    first_name: text().notNull(),
    last_name: text().notNull(),
    email: text(),
    phone: text(),
    contact_text: text().generatedAlwaysAs(
      folded(sql`first_name || ' ' || last_name || ' ' || coalesce(email, '') || ' ' || coalesce(phone, '')`),
    ),
    source: text().notNull(),
    origin: text().$type<CandidateOrigin>().notNull(),
    /** Came by import or bulk upload and has not been moved yet, so gets no automatic message. */
    quiet: boolean().notNull().default(false),
    tag_ids: uuid().array().notNull().default([]),
    fit_state: text().$type<FitState>().notNull().default('pending'),
    fit_score: smallint(),
    /** What the score would be with every question answered. */
    fit_score_if_answered: smallint(),
    fit_reason: text(),
    fit_met: text().array().notNull().default([]),
    fit_missing_must_haves: text().array().notNull().default([]),
    /** The job's `requirements_version` when this was scored. */
    fit_version: integer().notNull().default(0),
    rating: doublePrecision(),
    rejected_reason: text(),
    applied_at: instant().notNull(),
    updated_at: instant().notNull(),
  },
  (table) => [
    uniqueIndex()
      .on(table.email, table.job_id)
      .where(sql`${table.email} is not null`),
    index()
      .on(table.phone)
      .where(sql`${table.phone} is not null`),
    index().on(table.workspace_id, table.applied_at, table.id),
    index().on(table.job_id, table.applied_at, table.id),
    index().on(table.stage_id, table.applied_at, table.id),
    index().on(table.workspace_id, table.fit_score, table.id),
    index().on(table.job_id, table.fit_score, table.id),
    index().using('gin', table.tag_ids),
    index().using('gin', table.contact_text.op('gin_trgm_ops')),
  ],
);
export type CandidateRow = typeof candidates.$inferSelect;

/** The column that ties a row to its candidate; the row goes when they are erased. */
export function candidateId(): NotNull<PgUUIDBuilderInitial<''>> {
  return uuid()
    .notNull()
    .references(() => candidates.id, { onDelete: 'cascade' });
}

/** Apart from `candidates`, so that moving someone doesn't rewrite their CV. */
export const cvs = pgTable('cvs', {
  candidate_id: candidateId().primaryKey(),
  workspace_id: workspaceId(),
  job_id: uuid().notNull(),
  file_id: uuid(),
  text: text(),
  /** Why the file gave no text. With neither text nor problem, the file is still to be read. */
  problem: text(),
});
export type CvRow = typeof cvs.$inferSelect;

/** A copy of each question asked at the time of applying, with the answer if there is one. */
export const answers = pgTable(
  'answers',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid().notNull(),
    candidate_id: candidateId(),
    question_id: uuid().notNull(),
    question: text().notNull(),
    type: text().$type<QuestionType>().notNull(),
    position: smallint().notNull(),
    text: text(),
    video_file_id: uuid(),
    duration_s: integer(),
  },
  (table) => [unique().on(table.candidate_id, table.question_id), index().on(table.question_id)],
);
export type AnswerRow = typeof answers.$inferSelect;

export type GivenAnswer = Pick<AnswerRow, 'question_id'> &
  Partial<Pick<AnswerRow, 'text' | 'video_file_id' | 'duration_s'>>;

/** What someone sent when they applied to the same job again. It overwrites nothing until adopted. */
export const repeatApplications = pgTable(
  'repeat_applications',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    job_id: uuid().notNull(),
    candidate_id: candidateId(),
    cv_file_id: uuid(),
    cv_text: text(),
    answers: jsonb().$type<GivenAnswer[]>().notNull(),
  },
  (table) => [index().on(table.candidate_id)],
);

/** Candidates by job and stage, kept in step with every change, so that counts never scan candidates. */
export const stageCounts = pgTable(
  'stage_counts',
  {
    workspace_id: workspaceId(),
    job_id: uuid().notNull(),
    stage_id: uuid()
      .notNull()
      .references(() => stages.id, { onDelete: 'cascade' }),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.job_id, table.stage_id] }), index().on(table.workspace_id)],
);

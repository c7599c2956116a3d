import type { EmploymentType, JobStatus, Question, Requirement } from '@hiredeck/contract';
import { index, integer, jsonb, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { instant, primaryId } from '../columns';
import { workspaceId } from './accounts';

export const jobs = pgTable(
  'jobs',
  {
    id: primaryId(),
    workspace_id: workspaceId(),
    title: text().notNull(),
    department: text(),
    location: text().notNull().default(''),
    country: text().notNull(),
    employment_type: text().$type<EmploymentType>().notNull().default('full_time'),
    description: text().notNull().default(''),
    status: text().$type<JobStatus>().notNull().default('draft'),
    manager_ids: uuid().array().notNull().default([]),
    scorecard_criteria: text().array().notNull().default(['Overall']),
    questions: jsonb().$type<Question[]>().notNull().default([]),
    requirements: jsonb().$type<Requirement[]>().notNull(),
    /** Rises with each change of requirements; a candidate scored under a lower one awaits rescoring. */
    requirements_version: integer().notNull().default(1),
    opened_at: instant(),
    created_at: instant().notNull(),
  },
  (table) => [index().on(table.workspace_id, table.created_at)],
);
export type JobRow = typeof jobs.$inferSelect;

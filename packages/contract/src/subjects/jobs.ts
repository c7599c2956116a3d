import { z } from 'zod';
import { blankable, countryCode, id, idParams, instant, line, text } from '../core/fields';
import { pageOf } from '../core/lists';
import { defineRoutes } from '../core/route';
import { requirement, requirementList } from './requirements';

export const employmentType = z.enum(['full_time', 'part_time', 'contract', 'intern']);
export type EmploymentType = z.infer<typeof employmentType>;
export const jobStatus = z.enum(['draft', 'open', 'closed']);
export type JobStatus = z.infer<typeof jobStatus>;
export const questionType = z.enum(['text', 'yes_no', 'video']);
export type QuestionType = z.infer<typeof questionType>;

export const question = z.object({
  id,
  text: z.string(),
  type: questionType,
  max_seconds: z.int().nullable(),
});
export type Question = z.infer<typeof question>;

export const jobSummary = z.object({
  id,
  workspace_id: id,
  title: z.string(),
  department: z.string().nullable(),
  location: z.string(),
  employment_type: employmentType,
  status: jobStatus,
  manager_ids: z.array(id),
  applicant_count: z.int(),
  created_at: instant,
});
export type JobSummary = z.infer<typeof jobSummary>;

export const job = jobSummary.extend({
  description: z.string(),
  country: z.string(),
  scorecard_criteria: z.array(z.string()),
  questions: z.array(question),
  requirements: z.array(requirement),
  stage_counts: z.record(z.string(), z.int()),
});
export type Job = z.infer<typeof job>;

export const questionInput = z.object({
  id: id.optional(),
  text: text(1, 500),
  type: questionType.default('text'),
  max_seconds: z.int().min(30, 'Allow 30 to 180 seconds.').max(180, 'Allow 30 to 180 seconds.').nullish(),
});

export const jobChanges = z
  .object({
    title: line(3, 120),
    department: blankable(line(1, 120)),
    location: line(0, 120),
    country: countryCode,
    employment_type: employmentType,
    description: text(0, 30_000),
    manager_ids: z.array(id).max(50),
    scorecard_criteria: z
      .array(line(1, 60))
      .min(1, 'Keep at least one criterion.')
      .max(10, 'Use at most 10 criteria.'),
    questions: z.array(questionInput).max(20, 'Ask at most 20 questions.'),
    requirements: requirementList,
  })
  .partial();

export const jobInput = jobChanges.required({ title: true }).extend({ id: id.optional() });

export interface JobEvents {
  'job.created': object;
  'job.changed': object;
  'job.requirements_changed': object;
  'job.managers_changed': { added: string[]; removed: string[]; successor_id: string | null };
  'job.opened': object;
  'job.closed': object;
}

export const jobRoutes = defineRoutes({
  listJobs: {
    method: 'GET',
    path: '/jobs',
    summary: 'List the jobs that you can see, newest first',
    access: 'member',
    response: pageOf(jobSummary),
  },
  getJob: {
    method: 'GET',
    path: '/jobs/:id',
    summary: 'Read a job with its questions, requirements and pipeline counts',
    access: 'member',
    params: idParams,
    response: job,
  },
  createJob: {
    method: 'POST',
    path: '/jobs',
    summary: 'Save a job as a draft; requirements that are not given are suggested from its text',
    access: 'admin',
    write: 'online',
    status: 201,
    body: jobInput,
    response: job,
  },
  changeJob: {
    method: 'PATCH',
    path: '/jobs/:id',
    summary: 'Change a job; `successor_id` takes over the open work of managers who are taken off it',
    access: 'admin',
    write: 'online',
    params: idParams,
    body: jobChanges.extend({ successor_id: id.optional() }),
    response: job,
  },
});

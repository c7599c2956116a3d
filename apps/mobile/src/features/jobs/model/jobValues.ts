import type { Job, jobInput, Requirement } from '@hiredeck/contract';
import type { UseFormReturn } from 'react-hook-form';
import type { z } from 'zod';

export type JobValues = z.input<typeof jobInput>;
export type CheckedJob = z.output<typeof jobInput>;
export type JobForm = UseFormReturn<JobValues, unknown, CheckedJob>;

export function startingValues(job?: Job): JobValues {
  return {
    title: job?.title ?? '',
    department: job?.department ?? '',
    location: job?.location ?? '',
    employment_type: job?.employment_type ?? 'full_time',
    description: job?.description ?? '',
    manager_ids: job?.manager_ids ?? [],
    questions: job?.questions ?? [],
    requirements: job?.requirements ?? [],
  };
}

/** The server suggests requirements only when the list is left out. */
export function asNewJob({ requirements, ...job }: CheckedJob): CheckedJob {
  return requirements?.length ? { ...job, requirements } : job;
}

export function splitTerms(typed: string): string[] {
  return typed
    .split(/[,\n]/)
    .map((term) => term.trim())
    .filter(Boolean);
}

export function notYetListed(suggested: Requirement[], listed: { label: string }[]): Requirement[] {
  const labels = new Set(listed.map(({ label }) => label.trim().toLowerCase()));
  return suggested.filter(({ label }) => !labels.has(label.toLowerCase()));
}

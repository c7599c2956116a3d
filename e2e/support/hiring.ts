import type { Candidate, Job } from '@hiredeck/contract';
import { expect, type Locator, type Page } from '@playwright/test';
import type { Api } from './api';

export const DESCRIPTION = 'Build and run the services behind our delivery app, in a team of six engineers.';

/** The weights add up to 7, so each is worth 10 points. With no questions, everyone gets the other 30. */
const WEIGHTS = { Java: 3, Kubernetes: 2, Terraform: 1, Kafka: 1 };

export function draftJob(api: Api): Promise<Job> {
  const requirements = Object.entries(WEIGHTS).map(([label, weight]) => ({ label, terms: [label], weight }));
  return api('createJob', { body: { title: 'Backend engineer', description: DESCRIPTION, requirements } });
}

export async function openJob(api: Api): Promise<Job> {
  const job = await draftJob(api);
  await api('publishJob', { params: { id: job.id }, body: { channels: ['careers'] } });
  return job;
}

export function cvWith(skills: string): string {
  return [
    'Experience',
    'Software engineer at Harbour Freight Lines, 2019 to 2025',
    `Built and ran the booking services with ${skills}.`,
    'Reviewed designs, coached two new colleagues and wrote the guide for the night shift.',
  ].join('\n');
}

/** Resolves once the server has scored them, or found that it can't. */
export async function addCandidate(api: Api, job: Job, name: string, cv_text?: string): Promise<Candidate> {
  const [first_name = '', last_name = ''] = name.split(' ');
  const { id } = await api('addCandidate', { body: { job_id: job.id, first_name, last_name, cv_text } });
  const read = (): Promise<Candidate> => api('getCandidate', { params: { id } });
  await expect.poll(async () => (await read()).fit_state).not.toBe('pending');
  return read();
}

export function cardOf(page: Page, name: string): Locator {
  return page.getByRole('button', { name });
}

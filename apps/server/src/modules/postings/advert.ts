import { CAREERS_CHANNEL } from '@hiredeck/contract';
import type { JobAdvert } from '../../adapters/channels/advert';
import type { WorkspaceRow } from '../../db/schema/accounts';
import type { JobRow } from '../../db/schema/jobs';
import type { Reading } from '../../platform/context';

export function careersPath(workspace: WorkspaceRow): string {
  return `/careers/${encodeURIComponent(workspace.slug)}`;
}

export function jobPath(workspace: WorkspaceRow, jobId: string, channel = CAREERS_CHANNEL): string {
  const query = channel === CAREERS_CHANNEL ? '' : `?source=${encodeURIComponent(channel)}`;
  return `${careersPath(workspace)}/${jobId}${query}`;
}

export function jobUrl(ctx: Reading, jobId: string, channel: string): string {
  return ctx.runtime.address() + jobPath(ctx.workspace, jobId, channel);
}

export function advertOf(ctx: Reading, job: JobRow, channel: string): JobAdvert {
  return {
    id: job.id,
    title: job.title,
    description: job.description,
    company: ctx.workspace.name,
    department: job.department,
    location: job.location,
    country: job.country,
    employmentType: job.employment_type,
    publishedAt: new Date(job.opened_at ?? job.created_at),
    url: jobUrl(ctx, job.id, channel),
  };
}

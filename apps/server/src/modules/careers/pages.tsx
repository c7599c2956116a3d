import type { FastifyInstance, FastifyReply } from 'fastify';
import type { VNode } from 'preact';
import { render } from 'preact-render-to-string';
import type { JobRow } from '../../db/schema/jobs';
import type { Reading } from '../../platform/context';
import { refusalFor } from '../../platform/http/errors';
import type { Runtime } from '../../platform/runtime';
import { sha256 } from '../../platform/signing';
import { jobPath } from '../postings/advert';
import { readSubmission } from './form';
import { findPublicJob, openJobs, sourceOf, visitWorkspace } from './queries';
import { submitApplication } from './submitApplication';
import { JobListPage, JobPage } from './views/JobPages';
import { NoticePage } from './views/Page';
import { STYLESHEET } from './views/stylesheet';

interface JobRequest {
  Params: { slug: string; jobId: string };
  Querystring: { source?: unknown };
}

const STYLE_HASH = Buffer.from(sha256(STYLESHEET), 'base64url').toString('base64');
const CONTENT_POLICY = `default-src 'none'; style-src 'sha256-${STYLE_HASH}'; form-action 'self'; base-uri 'none'`;

function sendPage(reply: FastifyReply, status: number, page: VNode): FastifyReply {
  return reply
    .code(status)
    .type('text/html; charset=utf-8')
    .headers({ 'content-security-policy': CONTENT_POLICY, 'cache-control': 'private, no-cache' })
    .send(`<!doctype html>${render(page)}`);
}

function sendClosed(reply: FastifyReply, { workspace }: Reading, job: JobRow): FastifyReply {
  const text = `${workspace.name} is no longer taking applications for ${job.title}.`;
  return sendPage(reply, 410, <NoticePage title="This job is closed" text={text} workspace={workspace} />);
}

function answerErrorsWithPages(app: FastifyInstance): void {
  app.setErrorHandler((err, request, reply) => {
    const refusal = refusalFor(err);
    const status = refusal?.status ?? 500;
    if (status >= 500) request.log.error({ err, route: request.routeOptions.url }, 'page failed');
    const notice =
      status === 404
        ? { title: 'Page not found', text: 'Check the link, or ask whoever sent it for a new one.' }
        : { title: "That didn't work", text: refusal?.message ?? 'Go back and try again in a moment.' };
    return sendPage(reply, status, <NoticePage {...notice} />);
  });
}

export function registerCareersPages(app: FastifyInstance, runtime: Runtime): void {
  const limited = { config: { rateLimit: { max: runtime.config.pageRequestsPerMinute } } };
  answerErrorsWithPages(app);

  async function visitJob({ slug, jobId }: JobRequest['Params']): Promise<{ ctx: Reading; job: JobRow }> {
    const ctx = await visitWorkspace(runtime, slug);
    return { ctx, job: await findPublicJob(ctx, jobId) };
  }

  app.get<{ Params: { slug: string } }>('/careers/:slug', limited, async ({ params }, reply) => {
    const ctx = await visitWorkspace(runtime, params.slug);
    return sendPage(reply, 200, <JobListPage workspace={ctx.workspace} jobs={await openJobs(ctx)} />);
  });

  app.get<JobRequest>('/careers/:slug/:jobId', limited, async ({ params, query }, reply) => {
    const { ctx, job } = await visitJob(params);
    if (job.status !== 'open') return sendClosed(reply, ctx, job);
    return sendPage(
      reply,
      200,
      <JobPage ctx={ctx} job={job} source={await sourceOf(ctx, job, query.source)} />,
    );
  });

  app.post<JobRequest>('/careers/:slug/:jobId', limited, async (request, reply) => {
    const submission = await readSubmission(request);
    const { ctx, job } = await visitJob(request.params);
    if (job.status !== 'open') return sendClosed(reply, ctx, job);
    const source = await sourceOf(ctx, job, request.query.source);
    const returned = await submitApplication(ctx, job, source, submission);
    if (!returned) return reply.redirect(`${jobPath(ctx.workspace, job.id)}/sent`, 303);
    return sendPage(reply, 422, <JobPage ctx={ctx} job={job} source={source} returned={returned} />);
  });

  app.get<JobRequest>('/careers/:slug/:jobId/sent', limited, async ({ params }, reply) => {
    const { ctx, job } = await visitJob(params);
    const text = `Thank you. ${ctx.workspace.name} has your application for ${job.title}.`;
    return sendPage(
      reply,
      200,
      <NoticePage title="Application sent" text={text} workspace={ctx.workspace} />,
    );
  });
}

import { CAREERS_CHANNEL } from '@hiredeck/contract';
import type { VNode } from 'preact';
import { EMPLOYMENT_NAMES } from '../../../adapters/channels/advert';
import { buildJobPostingJsonLd } from '../../../adapters/channels/jobPostingJsonLd';
import type { WorkspaceRow } from '../../../db/schema/accounts';
import type { JobRow } from '../../../db/schema/jobs';
import type { Reading } from '../../../platform/context';
import { advertOf, jobPath } from '../../postings/advert';
import type { FormState } from '../submitApplication';
import { ApplicationForm, Problems } from './ApplicationForm';
import { Page } from './Page';

function Facts({ job }: { job: JobRow }): VNode {
  const facts = [job.location, EMPLOYMENT_NAMES[job.employment_type].label, job.department];
  return <ul class="facts">{facts.map((fact) => fact && <li key={fact}>{fact}</li>)}</ul>;
}

export function JobListPage({ workspace, jobs }: { workspace: WorkspaceRow; jobs: JobRow[] }): VNode {
  return (
    <Page title="Open jobs" workspace={workspace}>
      <h1>Work at {workspace.name}</h1>
      <p class="soft">
        {jobs.length === 0
          ? 'There are no open jobs right now. Check back soon.'
          : `${jobs.length} open ${jobs.length === 1 ? 'job' : 'jobs'}`}
      </p>
      <ul class="jobs">
        {jobs.map((job) => (
          <li key={job.id}>
            <a class="card" href={jobPath(workspace, job.id)}>
              <h2>{job.title}</h2>
              <Facts job={job} />
            </a>
          </li>
        ))}
      </ul>
    </Page>
  );
}

interface JobPageProps {
  ctx: Reading;
  job: JobRow;
  source: string;
  /** Given when a form comes back with errors. */
  returned?: FormState;
}

export function JobPage({ ctx, job, source, returned }: JobPageProps): VNode {
  const advert = advertOf(ctx, job, CAREERS_CHANNEL);
  const head = (
    <>
      <link rel="canonical" href={advert.url} />
      <meta name="description" content={job.description.slice(0, 160)} />
      <meta property="og:title" content={`${job.title} at ${advert.company}`} />
      <script
        type="application/ld+json"
        dangerouslySetInnerHTML={{ __html: buildJobPostingJsonLd(advert) }}
      />
    </>
  );
  return (
    <Page title={returned ? `Not sent yet: ${job.title}` : job.title} workspace={ctx.workspace} head={head}>
      <h1>{job.title}</h1>
      <Facts job={job} />
      {returned ? (
        <Problems job={job} errors={returned.errors} />
      ) : (
        <>
          <a class="button" href="#apply">
            Apply for this job
          </a>
          <section class="card">
            <h2>About the job</h2>
            <p class="prose">{job.description}</p>
          </section>
        </>
      )}
      <ApplicationForm
        job={job}
        company={advert.company}
        action={jobPath(ctx.workspace, job.id, source)}
        state={returned ?? { values: {}, errors: {} }}
      />
    </Page>
  );
}

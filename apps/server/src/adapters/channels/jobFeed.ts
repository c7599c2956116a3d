import { create } from 'xmlbuilder2';
import { plainTextToHtml } from '../plainTextToHtml';
import { EMPLOYMENT_NAMES, type JobAdvert } from './advert';
import { placeOf } from './place';

type Element = ReturnType<typeof create>;

export interface JobFeed {
  publisher: string;
  /** The workspace's careers page. */
  publisherUrl: string;
  /** Where an aggregator can reach the employer. The feed is public. */
  contactEmail?: string;
  jobs: JobAdvert[];
}

function addFields(parent: Element, fields: Record<string, string | null | undefined>): void {
  for (const [name, value] of Object.entries(fields)) {
    if (!value) continue;
    const field = parent.ele(name);
    // "]]>" would end a CDATA section, so it is spread over two.
    for (const section of value.split(/(?<=\]\])(?=>)/)) field.dat(section);
  }
}

/** The XML that job aggregators poll, in Indeed's shape. */
export function buildJobFeed({ publisher, publisherUrl, contactEmail, jobs }: JobFeed): string {
  const source = create({ version: '1.0', encoding: 'UTF-8', invalidCharReplacement: ' ' }).ele('source');
  addFields(source, { publisher, publisherurl: publisherUrl });
  for (const job of jobs) {
    const { isRemote, city, region } = placeOf(job);
    addFields(source.ele('job'), {
      title: job.title,
      date: job.publishedAt.toISOString(),
      referencenumber: job.id,
      requisitionid: job.id,
      url: job.url,
      company: job.company,
      city,
      state: region,
      country: job.country,
      email: contactEmail,
      description: plainTextToHtml(job.description),
      jobtype: EMPLOYMENT_NAMES[job.employmentType].feed,
      category: job.department,
      remotetype: isRemote ? 'Fully remote' : null,
    });
  }
  return source.end();
}

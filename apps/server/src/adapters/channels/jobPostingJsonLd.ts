import serialize from 'serialize-javascript';
import { plainTextToHtml } from '../plainTextToHtml';
import { EMPLOYMENT_NAMES, type JobAdvert } from './advert';
import { placeOf } from './place';

function locationProperties(job: JobAdvert): object {
  const { isRemote, city, region } = placeOf(job);
  if (isRemote) {
    return {
      jobLocationType: 'TELECOMMUTE',
      applicantLocationRequirements: { '@type': 'Country', name: job.country },
    };
  }
  const address = {
    '@type': 'PostalAddress',
    addressLocality: city,
    addressRegion: region,
    addressCountry: job.country,
  };
  return { jobLocation: { '@type': 'Place', address } };
}

/** schema.org markup for one open job's page, safe as it is inside `<script type="application/ld+json">`. */
export function buildJobPostingJsonLd(job: JobAdvert): string {
  const posting = {
    '@context': 'https://schema.org',
    '@type': 'JobPosting',
    title: job.title,
    description: plainTextToHtml(job.description),
    datePosted: job.publishedAt.toISOString(),
    employmentType: EMPLOYMENT_NAMES[job.employmentType].schemaOrg,
    hiringOrganization: { '@type': 'Organization', name: job.company },
    identifier: { '@type': 'PropertyValue', name: job.company, value: job.id },
    url: job.url,
    directApply: true,
    ...locationProperties(job),
  };
  return serialize(posting, { isJSON: true });
}

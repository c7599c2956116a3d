import type { JobAdvert } from '../advert';

export const advert: JobAdvert = {
  id: 'job-1',
  title: 'C++ Engineer',
  description: 'Build <fast> things.\nWith care.\n\nR&D team.',
  company: 'Müller & Co',
  department: 'Engineering',
  location: 'Austin, TX',
  country: 'US',
  employmentType: 'contract',
  publishedAt: new Date('2027-03-09T08:00:00Z'),
  url: 'https://hire.example/careers/acme/job-1?source=social&lang=en',
};

export const publication = { key: 'posting-1', job: advert };

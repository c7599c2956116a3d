import type { EmploymentType } from '@hiredeck/contract';

/** A job as the outside world sees it. All text is plain text. */
export interface JobAdvert {
  id: string;
  title: string;
  description: string;
  company: string;
  department: string | null;
  /** As typed: "Austin, TX", "Berlin" or "Remote". */
  location: string;
  /** ISO 3166-1 alpha-2. */
  country: string;
  employmentType: EmploymentType;
  /** When the job was first published. */
  publishedAt: Date;
  /** The job's public page, naming the channel as the candidate's source. */
  url: string;
}

export const EMPLOYMENT_NAMES: Record<EmploymentType, { label: string; feed: string; schemaOrg: string }> = {
  full_time: { label: 'Full-time', feed: 'fulltime', schemaOrg: 'FULL_TIME' },
  part_time: { label: 'Part-time', feed: 'parttime', schemaOrg: 'PART_TIME' },
  contract: { label: 'Contract', feed: 'contract', schemaOrg: 'CONTRACTOR' },
  intern: { label: 'Internship', feed: 'internship', schemaOrg: 'INTERN' },
};

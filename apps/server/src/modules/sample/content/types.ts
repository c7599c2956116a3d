import type { EmploymentType } from '@hiredeck/contract';

export type SampleQuestion =
  | { type: 'yes_no'; text: string }
  | { type: 'text'; text: string; replies: { experienced: string[]; newcomer: string[] } };

export interface SampleJob {
  title: string;
  department: string;
  location: string;
  employment_type: EmploymentType;
  description: string;
  questions: SampleQuestion[];
}

/** The material that CVs of one line of work are put together from. `{n}` stands for a small number. */
export interface Career {
  /** From junior to senior. */
  titles: [string, string, string];
  employers: string[];
  summaries: string[];
  /** Work that sets a strong applicant apart. */
  highlights: string[];
  duties: string[];
  skills: string[];
  education: string[];
  credential?: string;
}

/** A job, the career that suits it, and a neighbouring career that nearly does. */
export interface Opening {
  job: SampleJob;
  career: Career;
  neighbour: Career;
}

export type Closeness = 'strong' | 'middling' | 'near_miss' | 'unrelated';

export interface SampleApplicant {
  /** A position in `SAMPLE_JOBS`. */
  jobIndex: number;
  closeness: Closeness;
  first_name: string;
  last_name: string;
  email: string;
  phone: string | null;
  source: string;
  daysAgo: number;
  tags: string[];
  /** One for each of the job's questions, in order; null when unanswered. Yes/no answers are `yes` or `no`. */
  answers: (string | null)[];
  cv_text: string | null;
}

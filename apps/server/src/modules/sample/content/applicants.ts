import { OPENINGS } from './openings';
import { makePerson } from './people';
import { between, oneOf, seededRandom, someOf, type Random } from './random';
import type { Career, Closeness, Opening, SampleApplicant, SampleQuestion } from './types';
import { writeCv } from './write-cv';

const APPLICANTS_PER_JOB = [34, 16, 28, 20, 22, 30];
/** Dealt in turn, so that every job gets every kind of applicant. */
const CLOSENESS_MIX: Closeness[] = [
  'strong',
  'middling',
  'near_miss',
  'middling',
  'unrelated',
  'strong',
  'middling',
  'near_miss',
];
const SOURCES = [
  'Careers page',
  'Careers page',
  'Careers page',
  'LinkedIn',
  'LinkedIn',
  'Indeed',
  'Indeed',
  'Referral',
  'Job fair',
];
const TAGS = ['Available now', 'Relocating', 'Follow up', 'Talent pool', 'Flexible hours'];

function careerFor(random: Random, opening: Opening, closeness: Closeness): Career {
  if (closeness === 'near_miss') return opening.neighbour;
  if (closeness !== 'unrelated') return opening.career;
  const elsewhere = OPENINGS.filter(({ job }) => job.department !== opening.job.department);
  return oneOf(random, elsewhere).neighbour;
}

function answerQuestions(
  random: Random,
  questions: SampleQuestion[],
  closeness: Closeness,
): (string | null)[] {
  const chanceOfYes = { strong: 1, middling: 0.75, near_miss: 0.3, unrelated: 0.15 }[closeness];
  const isExperienced = closeness === 'strong' || closeness === 'middling';
  const effort = random();
  const answered =
    effort < 0.7 ? questions.length : effort < 0.88 ? between(random, 1, questions.length - 1) : 0;
  return questions.map((question, position) => {
    if (position >= answered) return null;
    if (question.type === 'yes_no') return random() < chanceOfYes ? 'yes' : 'no';
    return oneOf(random, question.replies[isExperienced ? 'experienced' : 'newcomer']);
  });
}

/** Someone who has just applied, with a CV, to the job at `jobIndex` in `SAMPLE_JOBS`. */
export function makeApplicant(
  random: Random,
  jobIndex: number,
  closeness: Closeness = oneOf(random, CLOSENESS_MIX),
): SampleApplicant {
  const opening = OPENINGS[jobIndex];
  if (!opening) throw new RangeError(`There is no sample job at position ${jobIndex}.`);
  const person = makePerson(random);
  const isSeasoned = closeness === 'strong' || (closeness !== 'middling' && random() < 0.6);
  return {
    ...person,
    jobIndex,
    closeness,
    source: oneOf(random, SOURCES),
    daysAgo: 0,
    tags: [],
    answers: answerQuestions(random, opening.job.questions, closeness),
    cv_text: writeCv(random, person, careerFor(random, opening, closeness), isSeasoned),
  };
}

function looksLike(a: SampleApplicant, b: SampleApplicant): boolean {
  return (
    (a.first_name === b.first_name && a.last_name === b.last_name) ||
    (a.phone !== null && a.phone === b.phone)
  );
}

/** Five weeks of applicants to all the sample jobs. The same seed gives the same people. */
export function makeSampleApplicants(seed: number): SampleApplicant[] {
  const random = seededRandom(seed);
  const applicants: SampleApplicant[] = [];
  APPLICANTS_PER_JOB.forEach((count, jobIndex) => {
    for (let made = 0; made < count;) {
      const applicant = makeApplicant(random, jobIndex, CLOSENESS_MIX[made % CLOSENESS_MIX.length]);
      if (applicants.some((other) => looksLike(applicant, other))) continue;
      made += 1;
      applicants.push({
        ...applicant,
        daysAgo: between(random, 0, 34),
        tags: someOf(random, TAGS, oneOf(random, [0, 0, 0, 1, 1, 2])),
        cv_text: made % 15 === 0 ? null : applicant.cv_text,
      });
    }
  });
  return applicants;
}

import { bulleted } from './company';
import type { Person } from './people';
import { between, oneOf, someOf, type Random } from './random';
import type { Career } from './types';

const CITIES = [
  'Portland, OR',
  'Salem, OR',
  'Eugene, OR',
  'Bend, OR',
  'Vancouver, WA',
  'Tacoma, WA',
  'Boise, ID',
];
const HEADINGS = [
  { summary: 'SUMMARY', work: 'EXPERIENCE', skills: 'SKILLS', education: 'EDUCATION', other: 'INTERESTS' },
  {
    summary: 'Profile',
    work: 'Work history',
    skills: 'Key skills',
    education: 'Qualifications',
    other: 'Outside work',
  },
  {
    summary: 'About me',
    work: 'Employment',
    skills: 'Strengths',
    education: 'Training',
    other: 'Spare time',
  },
];
const HABITS = [
  'Colleagues describe me as dependable, direct and easy to work with.',
  'I do my best work in a small team where people help each other out.',
  'I ask questions early and finish what I start.',
  'I enjoy showing newer colleagues the ropes.',
];
const AIMS = [
  'Now looking for a role with more responsibility and room to keep learning.',
  'Hoping to join a local company where I can see the results of my work.',
  'Ready for a new challenge after several good years with my current employer.',
];
const INTERESTS = [
  'I volunteer at a food bank on the first Saturday of the month.',
  'Most weekends I am out hiking or cycling in the Cascades.',
  'I play bass in a covers band that rarely leaves the garage.',
  'I look after a plot in a community garden and grow too many tomatoes.',
  'Last year I finished my first half marathon, slowly.',
  'I help run a monthly board game night at the public library.',
];

function writeRoles(random: Random, career: Career, isSeasoned: boolean): string {
  const titles = career.titles.slice(0, isSeasoned ? 3 : 2).reverse();
  const employers = someOf(random, career.employers, titles.length);
  const highlights = someOf(
    random,
    career.highlights,
    isSeasoned ? between(random, 5, 8) : between(random, 0, 3),
  );
  const lines = [...highlights, ...someOf(random, career.duties, between(random, 8, 10))];
  const boundary = (role: number): number => Math.ceil((lines.length * role) / titles.length);
  return titles
    .map((title, role) => {
      const length = `${between(random, 2, isSeasoned ? 5 : 3)} years${role === 0 ? ', current' : ''}`;
      const work = bulleted(lines.slice(boundary(role), boundary(role + 1)));
      return `${title}, ${employers[role]} (${length})\n${work}`;
    })
    .join('\n\n')
    .replace(/\{n\}/g, () => String(between(random, 2, 6)));
}

export function writeCv(random: Random, person: Person, career: Career, isSeasoned: boolean): string {
  const headings = oneOf(random, HEADINGS);
  const contact = [oneOf(random, CITIES), person.email, person.phone].filter(Boolean).join(' | ');
  const summary = [career.summaries, HABITS, AIMS].map((lines) => oneOf(random, lines)).join(' ');
  const skills = someOf(random, career.skills, isSeasoned ? between(random, 6, 8) : between(random, 2, 4));
  const credential = isSeasoned || random() < 0.6 ? career.credential : undefined;
  return [
    `${person.first_name} ${person.last_name}\n${contact}`,
    `${headings.summary}\n${summary}`,
    `${headings.work}\n${writeRoles(random, career, isSeasoned)}`,
    `${headings.skills}\n${skills.join(', ')}`,
    [headings.education, oneOf(random, career.education), credential].filter(Boolean).join('\n'),
    `${headings.other}\n${someOf(random, INTERESTS, 2).join(' ')}`,
    'References are available on request.',
  ].join('\n\n');
}

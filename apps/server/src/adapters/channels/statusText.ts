import { EMPLOYMENT_NAMES, type JobAdvert } from './advert';

const LINK_LENGTH = 23;
const BEFORE_LINK = '\n\n';
const WORD_JOINER = '\u2060';

/** A social post of at most `maxCharacters`, where the closing link counts as 23. */
export function buildStatusText(job: JobAdvert, maxCharacters: number): string {
  const details = [job.location, EMPLOYMENT_NAMES[job.employmentType].label].filter(Boolean).join(' · ');
  // An invisible joiner keeps "@name" in a title from notifying whoever has that name.
  const text = `${job.company} is hiring: ${job.title}\n${details}`.replaceAll('@', `@${WORD_JOINER}`);
  const characters = [...text];
  const room = maxCharacters - LINK_LENGTH - BEFORE_LINK.length;
  const fitted = characters.length > room ? `${characters.slice(0, room - 1).join('')}…` : text;
  return fitted + BEFORE_LINK + job.url;
}

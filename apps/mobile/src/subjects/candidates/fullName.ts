import type { CandidateSummary } from '@hiredeck/contract';

export function fullName(person: Pick<CandidateSummary, 'first_name' | 'last_name'>): string {
  return `${person.first_name} ${person.last_name}`.trim();
}

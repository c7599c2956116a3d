export const SAMPLE_COMPANY = 'Alder & Finch';

const ABOUT = `${SAMPLE_COMPANY} runs nine neighborhood clinics in Oregon, each with a café and shop next door.`;
const BENEFITS = [
  'Medical, dental and vision cover',
  '22 days of paid time off',
  '401(k) with a 4% match',
  'Free lunch on working days',
];

interface AdParts {
  intro: string;
  duties: string[];
  requirements: string[];
  pay: string;
}

export function bulleted(lines: string[]): string {
  return lines.map((line) => `- ${line}`).join('\n');
}

export function writeAd({ intro, duties, requirements, pay }: AdParts): string {
  return [
    intro,
    `Responsibilities\n${bulleted(duties)}`,
    `Requirements\n${bulleted(requirements)}`,
    `Benefits\n${bulleted([pay, ...BENEFITS])}`,
    `About us\n${ABOUT}`,
  ].join('\n\n');
}

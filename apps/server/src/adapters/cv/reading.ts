import { LIMITS } from '@hiredeck/contract';

export type CvReading =
  | { outcome: 'read'; text: string; truncated: boolean }
  | { outcome: 'needs_ocr' }
  | { outcome: 'unreadable'; reason: string };

export interface ReadingRequest {
  bytes: Uint8Array;
  ocr: boolean;
}

/** What a recruiter is told about a file that gave no text. */
export const REASONS = {
  empty: 'This file has no text in it. Ask the candidate to send it again.',
  tooBig: `This file is over the ${LIMITS.cvBytes / 1024 / 1024} MB limit. Ask the candidate for a smaller copy.`,
  locked: 'This file is password-protected. Ask the candidate for a copy without a password.',
  scrambled:
    "This file's fonts hide its letters, so its text can't be read. Ask the candidate for a Word copy.",
  damaged: 'This file is damaged and could not be read. Ask the candidate to send it again.',
  unsupported:
    "This kind of file can't be read. Use PDF, Word, ODT, RTF, plain text, or a JPEG or PNG photo.",
  encoding: "This text file isn't saved as UTF-8, so some letters can't be read. Ask for a PDF or Word copy.",
  tooComplex: 'This file is too large or complex to read. Ask the candidate for a simpler copy.',
  tooSlow: 'This file took too long to read. Ask the candidate for a simpler copy.',
  illegible: 'No text could be made out in this scan or photo. Ask the candidate for a clearer copy.',
} as const;

export function unreadable(cause: keyof typeof REASONS): CvReading {
  return { outcome: 'unreadable', reason: REASONS[cause] };
}

export const PLACEHOLDERS = [
  'first_name',
  'last_name',
  'job_title',
  'company',
  'sender',
  'reply_by',
  'questions_link',
] as const;

export type PlaceholderName = (typeof PLACEHOLDERS)[number];
export type PlaceholderValues = Partial<Record<PlaceholderName, string | null>>;

// Wider than the valid form, so that slips such as {first name} and {{first_name}} are caught.
const MARK = /(\{\{?) *([A-Za-z][\w .-]{0,60})(?:\|([^{}\n]*))?(\}\}?)/g;

interface Mark {
  written: string;
  /** Undefined when the mark isn't one of ours. */
  name: PlaceholderName | undefined;
  fallback: string;
}

function readMark([written = '', open, label = '', fallback = '', close]: string[]): Mark {
  const name = PLACEHOLDERS.find((known) => known === label.trim());
  return {
    written,
    name: open === '{' && close === '}' ? name : undefined,
    fallback: fallback.trim(),
  };
}

function marksIn(text: string): Mark[] {
  return Array.from(text.matchAll(MARK), readMark);
}

function fill(mark: Mark, values: PlaceholderValues): string {
  return mark.name ? values[mark.name]?.trim() || mark.fallback : mark.written;
}

function namesOf(marks: Mark[]): PlaceholderName[] {
  return Array.from(new Set(marks.flatMap((mark) => mark.name ?? [])));
}

/** Fills in one pass, so braces inside a value stay text. Unknown marks are left as written. */
export function renderPlaceholders(text: string, values: PlaceholderValues): string {
  return text.replace(MARK, (...match: string[]) => fill(readMark(match), values));
}

/** Each as written, braces included. */
export function unknownPlaceholders(text: string): string[] {
  const unknown = marksIn(text).filter((mark) => !mark.name);
  return Array.from(new Set(unknown.map((mark) => mark.written)));
}

export function usedPlaceholders(text: string): PlaceholderName[] {
  return namesOf(marksIn(text));
}

/** Those that would leave a gap: they have neither a value nor a fallback. */
export function unfilledPlaceholders(text: string, values: PlaceholderValues): PlaceholderName[] {
  return namesOf(marksIn(text).filter((mark) => fill(mark, values) === ''));
}

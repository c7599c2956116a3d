import isEmail from 'validator/lib/isEmail.js';
import { z } from 'zod';

export const id = z.uuid('That is not a valid id.').toLowerCase();
export const idParams = z.object({ id });

/** An instant in ISO 8601, as the server writes it. */
export const instant = z.string().meta({ format: 'date-time' });
export const instantInput = z.iso.datetime({ offset: true, error: 'Enter a date and time.' });
export const calendarDate = z.iso.date('Enter a date as YYYY-MM-DD.');

/** Trimmed text between `min` and `max` characters. */
export function text(min: number, max: number): z.ZodString {
  const tooShort = min === 1 ? 'Fill this in.' : `Use at least ${min} characters.`;
  return z
    .string('Fill this in.')
    .trim()
    .min(min, tooShort)
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`);
}

/** Text on one line: names, titles and anything else that may end up in a mail header. */
export function line(min: number, max: number): z.ZodString {
  return text(min, max).overwrite((value) => value.replace(/\s+/g, ' '));
}

const EMAIL_HINT = 'Enter an email address such as name@example.com.';

export const emailAddress = z
  .string(EMAIL_HINT)
  .trim()
  .toLowerCase()
  .max(254, EMAIL_HINT)
  .refine((value) => isEmail(value, { blacklisted_chars: '"' }), EMAIL_HINT);

/** An optional field of a form, where a blank means "none". */
export function blankable<Value>(
  schema: z.ZodType<Value, string>,
): z.ZodOptional<z.ZodType<Value | null, string | null>> {
  return z
    .string()
    .nullable()
    .transform((value) => value?.trim() || null)
    .pipe(schema.nullable())
    .optional();
}

function isTimeZone(name: string): boolean {
  try {
    // Offsets such as +02:00 are refused: they ignore daylight saving, and SQL reads their sign the other way.
    return /^[A-Za-z]/.test(name) && Boolean(new Intl.DateTimeFormat('en', { timeZone: name }));
  } catch {
    return false;
  }
}

export const timeZone = z.string().max(64).refine(isTimeZone, 'Choose a time zone such as Europe/London.');

export const countryCode = z
  .string()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, 'Choose a country.');

/** A query parameter that may be repeated: `?tag=a&tag=b`. */
export function repeated<Value, Input>(schema: z.ZodType<Value, Input>): z.ZodType<Value[], Input | Input[]> {
  return z.preprocess((value: Input | Input[]) => [value].flat(), z.array(schema).max(200));
}

/** A yes/no query parameter: `1`, `true`, `0` or `false`. */
export const flag = z.union([z.boolean(), z.stringbool()]);

export function wholeNumberParam(min: number, max: number): z.ZodCoercedNumber<number | string> {
  return z.coerce.number<number | string>().int().min(min).max(max);
}

export const acknowledgement = z.object({ ok: z.literal(true) });
export const OK = { ok: true } as const;

import { isE164, phoneNumber } from '@hiredeck/contract';
import { findPhoneNumbersInText, isSupportedCountry } from 'libphonenumber-js';
import { proposeName } from './personName';

/** A proposal for a person to check. What wasn't found is an empty name, or null. */
export interface ContactDetails {
  firstName: string;
  lastName: string;
  email: string | null;
  /** E.164 when the country is known, and otherwise the digits as written. */
  phone: string | null;
}

const SEARCHED_CHARACTERS = 20_000;
const EMAIL = /(?<![\w.+-])[a-z\d][\w.+'-]{0,63}@(?:[a-z\d-]{1,63}\.){1,5}[a-z]{2,24}\b/i;
const DIGIT_RUN = /(?<![\w/.-])(?:\(?\+|\()?\d[\d ().\u2010-\u2013-]{5,22}\d(?![\w/])/g;
const PHONE_LABEL = /\b(?:phone|tel|telephone|mobile|mob|cell|whatsapp)\b\W{0,4}$/i;
const OTHER_LABEL = /\b(?:fax|isbn|orcid|id|ssn|licen[cs]e|passport|registration)\b[^\d\n]{0,10}$/i;
const DATES =
  /^\(?(?:\d\d?[.-]){0,2}(?:19|20)\d\d(?:[.-]\d\d){0,2}(?:\D+(?:\d\d?[.-]){0,2}(?:19|20)\d\d(?:[.-]\d\d){0,2})*$/;
/** The people listed from here on are not the candidate. */
const REFEREES = /^(?:professional )?refer(?:ences|ees):?$/im;

/** `country` is the workspace's two-letter code, for numbers written without one. */
export function proposeContactDetails(
  text: string,
  fileName: string,
  country?: string | null,
): ContactDetails {
  const searched = text.slice(0, SEARCHED_CHARACTERS);
  const own = searched.split(REFEREES, 1)[0] ?? '';
  const email = EMAIL.exec(own)?.[0].toLowerCase() ?? null;
  return { ...proposeName(own, fileName, email), email, phone: findPhone(own, country ?? '') };
}

function findPhone(text: string, country: string): string | null {
  const defaultCountry = isSupportedCountry(country) ? country : undefined;
  for (const { 0: written, index } of text.matchAll(DIGIT_RUN)) {
    const before = text.slice(Math.max(0, index - 24), index);
    if (OTHER_LABEL.test(before) || DATES.test(written)) continue;
    const [valid] = findPhoneNumbersInText(written, { defaultCountry });
    if (valid && isE164(valid.number.number)) return valid.number.number;

    // An address may end in a postcode just before an area code in brackets.
    const digits = written.replace(/^\d{5} (?=\()|\(0\)|[^\d+]/g, '');
    const fewest = digits.startsWith('+') || PHONE_LABEL.test(before) ? 7 : 10;
    if (digits.length >= fewest && /[1-9]/.test(digits) && phoneNumber.safeParse(digits).success)
      return digits;
  }
  return null;
}

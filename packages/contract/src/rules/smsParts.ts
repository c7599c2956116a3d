export type SmsEncoding = 'gsm' | 'ucs2';

export interface SmsSplit {
  encoding: SmsEncoding;
  /** Joined, they are the text. Empty text has none. */
  parts: string[];
  /** GSM septets or UTF-16 units, over all parts. */
  units: number;
  /** Units that still fit in the last part. */
  remaining: number;
}

const GSM_BASIC =
  '@£$¥èéùìòÇ\nØø\rÅåΔ_ΦΓΛΩΠΨΣΘΞÆæßÉ !"#¤%&\'()*+,-./0123456789:;<=>?' +
  '¡ABCDEFGHIJKLMNOPQRSTUVWXYZÄÖÑÜ§¿abcdefghijklmnopqrstuvwxyzäöñüà';
/** Each is sent as an escape and a second septet. */
const GSM_EXTENDED = '\f^{}\\[~]|€';

const CAPACITY: Record<SmsEncoding, { alone: number; joined: number }> = {
  gsm: { alone: 160, joined: 153 },
  ucs2: { alone: 70, joined: 67 },
};

/** The distinct characters that force the whole text into the shorter Unicode parts. */
export function nonGsmCharacters(text: string): string[] {
  return Array.from(new Set(Array.from(text))).filter(
    (character) => !GSM_BASIC.includes(character) && !GSM_EXTENDED.includes(character),
  );
}

function unitsOf(character: string, encoding: SmsEncoding): number {
  if (encoding === 'ucs2') return character.length;
  return GSM_EXTENDED.includes(character) ? 2 : 1;
}

/** Packs a text into parts, never cutting an escape pair or a surrogate pair. */
export function splitSms(text: string): SmsSplit {
  const encoding = nonGsmCharacters(text).length === 0 ? 'gsm' : 'ucs2';
  const characters = Array.from(text);
  const units = characters.reduce((sum, character) => sum + unitsOf(character, encoding), 0);
  const { alone, joined } = CAPACITY[encoding];
  const capacity = units <= alone ? alone : joined;

  const parts: string[] = [];
  let part = '';
  let remaining = capacity;
  for (const character of characters) {
    const cost = unitsOf(character, encoding);
    if (cost > remaining) {
      parts.push(part);
      part = '';
      remaining = capacity;
    }
    part += character;
    remaining -= cost;
  }
  if (part) parts.push(part);
  return { encoding, parts, units, remaining };
}

export function countSmsParts(text: string): number {
  return splitSms(text).parts.length;
}

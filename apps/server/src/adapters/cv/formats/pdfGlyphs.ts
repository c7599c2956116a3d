/** TeX draws an accent and its letter as separate glyphs. */
const LOOSE_ACCENT = /([\u00A8\u00B4\u00B8\u02C6\u02C7\u02D8-\u02DD])(\p{L})/gu;
const COMBINING_MARKS: Record<string, string> = { '\u02C6': '\u0302', '\u02C7': '\u030C' };

/** Printing Calibri to PDF turns its ligatures into these letters: "communicaƟon", "soŌware". */
const CALIBRI_LIGATURES: Record<string, string> = { Ɵ: 'ti', Ʃ: 'tt', ƫ: 'tti', Ō: 'ft', ƞ: 'tf' };
const CALIBRI_LIGATURE = /Ɵ|(?<=[a-zA-Z])[ƩƫŌƞ](?![A-Z])/g;

/** Word for Mac writes each hyphen as three characters. */
const TRIPLE_HYPHEN = /-\u00AD?\u2010/g;

/** Mends the characters that well-known PDF writers get wrong. */
export function mendGlyphs(text: string): string {
  return text
    .replace(
      LOOSE_ACCENT,
      (_, accent: string, letter: string) => letter.replace('ı', 'i') + combining(accent),
    )
    .replace(CALIBRI_LIGATURE, (glyph) => CALIBRI_LIGATURES[glyph] ?? glyph)
    .replace(TRIPLE_HYPHEN, '-');
}

function combining(accent: string): string {
  return COMBINING_MARKS[accent] ?? accent.normalize('NFKD').trim();
}

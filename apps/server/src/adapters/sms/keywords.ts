export type SmsKeyword = 'stop' | 'start' | 'help';

const WORDS: [SmsKeyword, RegExp][] = [
  ['stop', /^(stop|stopall|unsubscribe|cancel|end|quit|revoke|optout|remove|arr[eê]t|td)$/],
  ['start', /^(start|unstop|yes)$/],
  ['help', /^(help|info)$/],
];

/** Only a whole message counts, so "Can I stop by?" is an ordinary reply. */
export function smsKeywordOf(text: string): SmsKeyword | null {
  const word = text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
  return WORDS.find(([, pattern]) => pattern.test(word))?.[0] ?? null;
}

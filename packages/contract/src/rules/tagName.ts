import { line } from '../core/fields';
import { LIMITS } from '../core/limits';

export const tagName = line(1, LIMITS.tagCharacters);

/** Names with the same key are the same tag, whatever their case or spacing. */
export function tagKey(name: string): string {
  return name.normalize('NFKC').replace(/\s+/g, '').toLowerCase();
}

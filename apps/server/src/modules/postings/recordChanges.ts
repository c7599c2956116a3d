import type { PostingRow } from '../../db/schema/postings';
import type { Writing } from '../../platform/context';
import { raiseEach } from '../../platform/events';

export function recordPostingChanges(ctx: Writing, changed: PostingRow[]): Promise<void> {
  return raiseEach(
    ctx,
    'posting.changed',
    changed.map((row) => ({ subject: row, data: { channel: row.channel, state: row.state } })),
  );
}

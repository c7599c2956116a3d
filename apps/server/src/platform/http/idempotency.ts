import { and, eq, lt } from 'drizzle-orm';
import { only } from '../../db/database';
import { idempotentReplies } from '../../db/schema/installation';
import type { Caller } from '../authenticate';
import type { Sweep } from '../background';
import { DAY, shifted } from '../clock';
import type { Transaction } from '../context';
import { invalid, notAllowed } from '../refusal';

const KEPT_FOR = 30 * DAY;
const LONGEST_KEY = 200;

/**
 * Runs a write once for each key, and gives a repeat the first reply. The key is claimed in the write's
 * own transaction, so a repeat that arrives meanwhile waits for its outcome.
 */
export async function oncePerKey(
  tx: Transaction & Caller,
  { key, fingerprint }: { key: string; fingerprint: string },
  write: () => Promise<unknown>,
): Promise<unknown> {
  if (key.length > LONGEST_KEY) throw invalid('Idempotency-Key', `Use at most ${LONGEST_KEY} characters.`);
  const { user_id } = tx.session;
  const thisKey = and(eq(idempotentReplies.user_id, user_id), eq(idempotentReplies.key, key));
  const claim = await tx.db
    .insert(idempotentReplies)
    .values({ user_id, key, fingerprint, workspace_id: tx.scope?.workspace.id, created_at: tx.now })
    .onConflictDoNothing();
  if (claim.rowCount === 0) {
    const earlier = only(await tx.db.select().from(idempotentReplies).where(thisKey));
    if (earlier.fingerprint === fingerprint) return earlier.reply;
    throw notAllowed('key_reused', 'That Idempotency-Key was already used for a different request.');
  }
  const reply = await write();
  await tx.db.update(idempotentReplies).set({ reply }).where(thisKey);
  return reply;
}

export const forgetOldReplies: Sweep = {
  name: 'old replies',
  everySeconds: 3600,
  async run({ db, clock }) {
    await db.delete(idempotentReplies).where(lt(idempotentReplies.created_at, shifted(clock(), -KEPT_FOR)));
  },
};

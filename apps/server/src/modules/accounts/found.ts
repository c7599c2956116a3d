import { randomBytes } from 'node:crypto';
import { only } from '../../db/database';
import { workspaces, type UserRow } from '../../db/schema/accounts';
import { workspaceScope } from '../../db/scope';
import type { MemberWriting, Transaction, Writing } from '../../platform/context';
import { raise } from '../../platform/events';
import { join } from '../members/join';

const FIRST_REJECTION_REASONS = [
  'Missing required skills',
  'Not enough experience',
  'Another candidate was a better fit',
  'Withdrew',
  'No response',
];

/** The random ending keeps a slug from being reused, and so from inheriting another workspace's channels. */
function slugFor(name: string): string {
  const words =
    name
      .normalize('NFKD')
      .replace(/\p{M}/gu, '')
      .toLowerCase()
      .match(/[a-z0-9]+/g) ?? [];
  return [...words.slice(0, 4), randomBytes(4).toString('hex')].join('-');
}

/** Creates a workspace with `user` as its admin, and gives that admin's context in it. */
export async function found(
  tx: Transaction,
  user: UserRow,
  {
    name,
    time_zone = 'UTC',
    country = 'US',
    is_sample,
  }: { name: string; time_zone?: string; country?: string; is_sample?: boolean },
): Promise<MemberWriting> {
  const values = {
    name,
    time_zone,
    country,
    is_sample,
    slug: slugFor(name),
    rejection_reasons: FIRST_REJECTION_REASONS,
    created_at: tx.now,
  };
  const workspace = only(await tx.db.insert(workspaces).values(values).returning());
  const empty: Writing = { ...tx, ...workspaceScope(workspace), cause: 'member' };
  const ctx = { ...empty, member: await join(empty, user, 'admin') };
  await raise(ctx, 'workspace.created', workspace, {});
  return ctx;
}

import { randomBytes } from 'node:crypto';
import type { Mode } from '../platform/config';
import { StartupProblem } from '../platform/startupProblem';
import { only, type Database } from './database';
import { installation } from './schema/installation';

const WAY_FORWARD: Record<Mode, string> = {
  local:
    'This database was used in local mode, where anyone could sign in under any address. Go live with another DATA_DIR or DATABASE_URL, or unset PUBLIC_URL.',
  production:
    'This database belongs to a live server, and local mode would let anyone sign in to it. Set PUBLIC_URL, or start with another DATA_DIR or DATABASE_URL.',
};

/** Records the mode on first use, refuses a database of the other mode, and gives the signing secret. */
export async function openInstallation(db: Database, mode: Mode): Promise<{ secret: string }> {
  await db
    .insert(installation)
    .values({ mode, secret: randomBytes(32).toString('base64url') })
    .onConflictDoNothing();
  const stored = only(await db.select().from(installation));
  if (stored.mode !== mode) throw new StartupProblem(WAY_FORWARD[stored.mode]);
  return stored;
}

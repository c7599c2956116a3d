import { id, timeZone } from '@hiredeck/contract';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Database } from '../db/database';
import { sessions, workspaces, type SessionRow, type WorkspaceRow } from '../db/schema/accounts';
import { jobs } from '../db/schema/jobs';
import { members, type MemberRow } from '../db/schema/members';
import type { Scope } from '../db/scope';
import type { Instant } from './clock';
import { invalid, unauthorized } from './refusal';
import { sha256 } from './signing';

type MemberScope = Scope & { member: MemberRow };

export interface Caller {
  session: SessionRow;
  /** Null when the account is not a member of the workspace named, or has none. */
  scope: MemberScope | null;
}

interface Credentials {
  token?: string;
  workspaceId?: string;
  timeZone?: string;
}

export function bearerToken(header: string | undefined): string | undefined {
  return /^Bearer +(\S+)$/i.exec(header ?? '')?.[1];
}

const visibleJobIds = sql<string[] | null>`case when ${members.role} <> 'admin' then array(
  select ${jobs.id} from ${jobs}
  where ${jobs.workspace_id} = ${members.workspace_id} and ${members.id} = any(${jobs.manager_ids})
) end`;

const scopeColumns = { member: members, workspace: workspaces, jobIds: visibleJobIds };

interface CallerRow {
  session: SessionRow;
  member: MemberRow | null;
  workspace: WorkspaceRow | null;
  jobIds: string[] | null;
}
type CallerQuery = { execute: (values: Record<string, unknown>) => Promise<CallerRow[]> };

// Every request runs this query, so it is built and planned once.
const callerQueries = new WeakMap<Database, CallerQuery>();

function callerQuery(db: Database): CallerQuery {
  const query =
    callerQueries.get(db) ??
    db
      .select({ session: sessions, ...scopeColumns })
      .from(sessions)
      .leftJoin(
        members,
        and(
          eq(members.user_id, sessions.user_id),
          eq(
            members.workspace_id,
            sql`coalesce(${sql.placeholder('workspaceId')}::uuid, ${sessions.workspace_id})`,
          ),
          eq(members.removed, false),
        ),
      )
      .leftJoin(workspaces, eq(workspaces.id, members.workspace_id))
      .where(
        and(
          eq(sessions.token_hash, sql.placeholder('tokenHash')),
          gt(sessions.expires_at, sql.placeholder('now')),
        ),
      )
      .prepare('caller');
  callerQueries.set(db, query);
  return query;
}

const knownZones = new Set<string>();

function viewerZone(name: string | undefined, member: MemberRow): string {
  if (!name) return member.time_zone;
  // Checking a zone builds a date formatter, which is too slow to repeat for every request.
  if (knownZones.has(name.toLowerCase()) || timeZone.safeParse(name).success) {
    knownZones.add(name.toLowerCase());
    return name;
  }
  return member.time_zone;
}

export async function authenticate(
  { db, clock }: { db: Database; clock: () => Instant },
  { token, workspaceId, timeZone: zone }: Credentials,
): Promise<Caller> {
  if (!token) throw unauthorized();
  if (workspaceId && !id.safeParse(workspaceId).success)
    throw invalid('X-Workspace-Id', 'That is not a workspace id.');
  const [row] = await callerQuery(db).execute({
    tokenHash: sha256(token),
    workspaceId: workspaceId || null,
    now: clock(),
  });
  if (!row) throw unauthorized();
  const { session, member, workspace, jobIds } = row;
  return {
    session,
    scope: member && workspace && { member, workspace, jobIds, timeZone: viewerZone(zone, member) },
  };
}

/** What a current member may see, for work done on their behalf outside their own request. */
export async function scopeOfMember(db: Database, memberId: string): Promise<MemberScope | null> {
  const [row] = await db
    .select(scopeColumns)
    .from(members)
    .innerJoin(workspaces, eq(workspaces.id, members.workspace_id))
    .where(and(eq(members.id, memberId), eq(members.removed, false)));
  return row ? { ...row, timeZone: row.member.time_zone } : null;
}

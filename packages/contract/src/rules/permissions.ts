import type { RouteDefinition } from '../core/route';
import type { Role } from '../subjects/members';

/** Whether a role may call a route. The server refuses by this, and the app hides actions by it. */
export function roleMayCall(role: Role, route: Pick<RouteDefinition, 'access'>): boolean {
  return route.access !== 'admin' || role === 'admin';
}

export function maySeeJob(member: { id: string; role: Role }, job: { manager_ids: string[] }): boolean {
  return member.role === 'admin' || job.manager_ids.includes(member.id);
}

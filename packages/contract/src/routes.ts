import type { RequestOf, ResponseOf } from './core/route';
import { accountRoutes } from './subjects/accounts';
import { memberRoutes } from './subjects/members';
import { noteRoutes } from './subjects/notes';

export const routes = {
  ...accountRoutes,
  ...memberRoutes,
  ...noteRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type RouteResponse<Name extends RouteName> = ResponseOf<Routes[Name]>;

type NamesWhere<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];
export type QueuedRouteName = NamesWhere<{ write: 'queued' }>;
export type OnlineRouteName = NamesWhere<{ write: 'online' }>;
export type ReadRouteName = Exclude<RouteName, QueuedRouteName | OnlineRouteName>;

import type { RequestOf, ResponseOf } from './core/route';
import { accountRoutes } from './subjects/accounts';
import { activityRoutes } from './subjects/activity';
import { candidateRoutes } from './subjects/candidates';
import { dashboardRoutes } from './subjects/dashboard';
import { fileRoutes } from './subjects/files';
import { fitRoutes } from './subjects/fit';
import { jobRoutes } from './subjects/jobs';
import { memberRoutes } from './subjects/members';
import { noteRoutes } from './subjects/notes';
import { postingRoutes } from './subjects/postings';
import { sampleRoutes } from './subjects/sample';
import { searchRoutes } from './subjects/search';
import { stageRoutes } from './subjects/stages';
import { tagRoutes } from './subjects/tags';

export const routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...candidateRoutes,
  ...dashboardRoutes,
  ...fileRoutes,
  ...fitRoutes,
  ...jobRoutes,
  ...memberRoutes,
  ...noteRoutes,
  ...postingRoutes,
  ...sampleRoutes,
  ...searchRoutes,
  ...stageRoutes,
  ...tagRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type RouteResponse<Name extends RouteName> = ResponseOf<Routes[Name]>;

type NamesWhere<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];
export type QueuedRouteName = NamesWhere<{ write: 'queued' }>;
export type OnlineRouteName = NamesWhere<{ write: 'online' }>;
export type ReadRouteName = Exclude<RouteName, QueuedRouteName | OnlineRouteName>;

import type { RequestOf, ResponseOf } from './core/route';
import { accountRoutes } from './subjects/accounts';
import { activityRoutes } from './subjects/activity';
import { automationRoutes } from './subjects/automations';
import { batchRoutes } from './subjects/batches';
import { calendarRoutes } from './subjects/calendars';
import { candidateRoutes } from './subjects/candidates';
import { dashboardRoutes } from './subjects/dashboard';
import { feedbackRoutes } from './subjects/feedback';
import { fileRoutes } from './subjects/files';
import { fitRoutes } from './subjects/fit';
import { interviewRoutes } from './subjects/interviews';
import { jobRoutes } from './subjects/jobs';
import { memberRoutes } from './subjects/members';
import { messageRoutes } from './subjects/messages';
import { noteRoutes } from './subjects/notes';
import { notificationRoutes } from './subjects/notifications';
import { postingRoutes } from './subjects/postings';
import { sampleRoutes } from './subjects/sample';
import { searchRoutes } from './subjects/search';
import { stageRoutes } from './subjects/stages';
import { tagRoutes } from './subjects/tags';
import { taskRoutes } from './subjects/tasks';
import { templateRoutes } from './subjects/templates';
import { transferRoutes } from './subjects/transfer';
import { viewRoutes } from './subjects/views';

export const routes = {
  ...accountRoutes,
  ...activityRoutes,
  ...automationRoutes,
  ...batchRoutes,
  ...calendarRoutes,
  ...candidateRoutes,
  ...dashboardRoutes,
  ...feedbackRoutes,
  ...fileRoutes,
  ...fitRoutes,
  ...interviewRoutes,
  ...jobRoutes,
  ...memberRoutes,
  ...messageRoutes,
  ...noteRoutes,
  ...notificationRoutes,
  ...postingRoutes,
  ...sampleRoutes,
  ...searchRoutes,
  ...stageRoutes,
  ...tagRoutes,
  ...taskRoutes,
  ...templateRoutes,
  ...transferRoutes,
  ...viewRoutes,
};

export type Routes = typeof routes;
export type RouteName = keyof Routes;
export type RouteRequest<Name extends RouteName> = RequestOf<Routes[Name]>;
export type RouteResponse<Name extends RouteName> = ResponseOf<Routes[Name]>;

type NamesWhere<Shape> = { [Name in RouteName]: Routes[Name] extends Shape ? Name : never }[RouteName];
export type QueuedRouteName = NamesWhere<{ write: 'queued' }>;
export type OnlineRouteName = NamesWhere<{ write: 'online' }>;
export type ReadRouteName = Exclude<RouteName, QueuedRouteName | OnlineRouteName>;

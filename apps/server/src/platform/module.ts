import type { IncomingHttpHeaders } from 'node:http';
import type { ParsedRequestOf, ResponseOf, RouteDefinition, RouteTable } from '@hiredeck/contract';
import type { FastifyInstance } from 'fastify';
import type { Caller } from './authenticate';
import type { BackgroundJob, Sweep } from './background';
import type { MemberReading, MemberWriting, Transaction, Unscoped } from './context';
import type { Listener } from './events';
import type { Runtime } from './runtime';

export interface Upload {
  name: string;
  bytes: Buffer;
}

export type AccountReading = Unscoped & Caller;
export type AccountWriting = Transaction & Caller;
export type PublicReading = Unscoped & { headers: IncomingHttpHeaders };

type ReadingFor<Route extends RouteDefinition> = {
  public: PublicReading;
  account: AccountReading;
  member: MemberReading;
  admin: MemberReading;
}[Route['access']];

/** A signed-in write runs in a transaction with its idempotency record. A public one opens its own. */
type ContextFor<Route extends RouteDefinition> = Route extends { write: string }
  ? {
      public: PublicReading;
      account: AccountWriting;
      member: MemberWriting;
      admin: MemberWriting;
    }[Route['access']]
  : ReadingFor<Route>;

type HandlerRequest<Route extends RouteDefinition> = ParsedRequestOf<Route> & { file?: Upload };

/** For a write that first needs the disk or the network: do that, then return the transaction's part. */
interface PreparingHandler<Route extends RouteDefinition> {
  prepare: (
    ctx: ReadingFor<Route>,
    request: HandlerRequest<Route>,
  ) => Promise<(ctx: ContextFor<Route>) => Promise<ResponseOf<Route>>>;
}

type Handler<Route extends RouteDefinition> =
  | ((ctx: ContextFor<Route>, request: HandlerRequest<Route>) => Promise<ResponseOf<Route>>)
  | PreparingHandler<Route>;

type Handlers<Table extends RouteTable> = { [Name in keyof Table]: Handler<Table[Name]> };

/** All that one subject adds to the server. */
export interface ServerModule<Table extends RouteTable = Record<never, never>> {
  handlers: Handlers<Table>;
  listeners?: Listener[];
  jobs?: BackgroundJob[];
  sweeps?: Sweep[];
  /** Routes that answer with something other than JSON, such as public pages and downloads. */
  pages?: (app: FastifyInstance, runtime: Runtime) => void | Promise<void>;
}

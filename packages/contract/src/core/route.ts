import type { z } from 'zod';

/** Who may call: anyone, any signed-in account, a member of the workspace, or its admins. */
export type Access = 'public' | 'account' | 'member' | 'admin';

export interface RouteDefinition {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  path: string;
  summary: string;
  access: Access;
  /**
   * Marks a route that changes data: `queued` writes wait on the device while it is offline, `online`
   * writes need the server's answer. A POST without it only reads, as a preview does.
   */
  write?: 'queued' | 'online';
  /** The body may also come as multipart form data, with one file under `field`. */
  upload?: { field: string; maxBytes: number };
  status?: 200 | 201;
  params?: z.ZodObject;
  query?: z.ZodObject;
  body?: z.ZodType;
  response: z.ZodType;
}

export type RouteTable = Record<string, RouteDefinition>;

export function defineRoutes<const Table extends RouteTable>(table: Table): Table {
  return table;
}

type Part = 'params' | 'query' | 'body';

/** What a caller sends to a route. */
export type RequestOf<Route extends RouteDefinition> = {
  [P in Exclude<Part, 'query'> & keyof Route]: z.input<Route[P]>;
} & { [P in 'query' & keyof Route]?: z.input<Route[P]> };

/** What a handler receives, after validation. */
export type ParsedRequestOf<Route extends RouteDefinition> = {
  [P in Part & keyof Route]: z.output<Route[P]>;
};

export type ResponseOf<Route extends RouteDefinition> = z.output<Route['response']>;

export function fillPath(path: string, params: Record<string, unknown> = {}): string {
  return path.replace(/:(\w+)/g, (_, name: string) => encodeURIComponent(String(params[name])));
}

export const HEADERS = {
  workspace: 'x-workspace-id',
  idempotencyKey: 'idempotency-key',
  /** The viewer's IANA zone, for "today" and date filters. */
  timeZone: 'x-time-zone',
  /** Guards stand-in sign-in when local mode is open to a phone on the same network. */
  localSecret: 'x-local-secret',
} as const;

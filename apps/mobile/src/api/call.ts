import {
  fillPath,
  HEADERS,
  routes,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
} from '@hiredeck/contract';
import axios, { isAxiosError, isCancel } from 'axios';
import { i18n } from '@/i18n/i18n';
import { useConnection, type Caller } from './connection';
import { deviceTimeZone } from './device';
import { failureFrom } from './failures';
import { appendFile } from './fileShelf';
import type { LocalFile } from './LocalFile';
import { RequestFailure } from './RequestFailure';

const TIMEOUT_MS = 15_000;
const UPLOAD_TIMEOUT_MS = 180_000;
const SLOW_AFTER_MS = 3000;

export const http = axios.create({ timeout: TIMEOUT_MS, paramsSerializer: { indexes: null } });

export interface CallOptions {
  file?: LocalFile;
  signal?: AbortSignal;
  idempotencyKey?: string;
  /** By default, whoever is signed in now. */
  caller?: Caller;
}

export interface RequestParts {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

type DenialListener = (status: 401 | 403, route: RouteName, caller: Caller) => void;
let denialListener: DenialListener | undefined;

/** Lets the session react to a 401 or 403, whichever call met it. */
export function onDenied(listener: DenialListener): void {
  denialListener = listener;
}

export function checkFileSize(route: RouteDefinition, file: LocalFile): void {
  if (!route.upload) throw new Error(`${route.path} takes no file.`);
  if (file.size <= route.upload.maxBytes) return;
  const message = i18n.t('outbox:failure.fileTooLarge', {
    megabytes: Math.round(route.upload.maxBytes / 2 ** 20),
  });
  throw new RequestFailure({
    status: 413,
    code: 'too_large',
    message,
    fields: { [route.upload.field]: message },
  });
}

async function multipart(route: RouteDefinition, body: unknown, file: LocalFile): Promise<FormData> {
  checkFileSize(route, file);
  const form = new FormData();
  for (const [name, value] of Object.entries(body ?? {})) {
    if (value !== undefined) form.append(name, typeof value === 'string' ? value : JSON.stringify(value));
  }
  await appendFile(form, route.upload?.field ?? '', file).catch(() => {
    throw new RequestFailure({ status: 400, code: 'file_gone', message: i18n.t('outbox:failure.fileGone') });
  });
  return form;
}

/** Counts a call as slow once it has taken a while. Returns what to call when it ends. */
function watchForSlowness(): () => void {
  let slow = false;
  const count = (change: number): void =>
    useConnection.setState((now) => ({ slowCalls: now.slowCalls + change }));
  const timer = setTimeout(() => {
    slow = true;
    count(1);
  }, SLOW_AFTER_MS);
  return () => (slow ? count(-1) : clearTimeout(timer));
}

/** Calls a route of the contract. Rejects with a `RequestFailure` whose message is fit to show. */
export async function call<Name extends RouteName>(
  name: Name,
  request: RouteRequest<Name>,
  { file, signal, idempotencyKey, caller = useConnection.getState().caller }: CallOptions = {},
): Promise<RouteResponse<Name>> {
  const route: RouteDefinition = routes[name];
  const { params, query, body } = request as RequestParts;
  const data = file ? await multipart(route, body, file) : body;
  const stopWatching = file ? undefined : watchForSlowness();
  const noteReach = (unreachable: boolean): void => {
    const now = useConnection.getState();
    if (now.caller.server.url === caller.server.url) useConnection.setState({ unreachable });
  };
  try {
    const response = await http.request<RouteResponse<Name>>({
      baseURL: caller.server.url,
      method: route.method,
      url: fillPath(route.path, params),
      params: query,
      data,
      signal,
      timeout: file ? UPLOAD_TIMEOUT_MS : TIMEOUT_MS,
      headers: {
        authorization: caller.token && `Bearer ${caller.token}`,
        // Left alone, axios labels an empty POST and a phone's FormData as URL-encoded.
        'content-type': file ? 'multipart/form-data' : body !== undefined && 'application/json',
        [HEADERS.workspace]: caller.workspaceId,
        [HEADERS.idempotencyKey]: idempotencyKey,
        [HEADERS.timeZone]: deviceTimeZone(),
        [HEADERS.localSecret]: caller.server.secret,
      },
    });
    noteReach(false);
    return response.data;
  } catch (error) {
    if (!isAxiosError(error)) throw error;
    const failure = failureFrom(error);
    if (isCancel(error)) throw error;
    const { status } = failure.problem;
    noteReach(status === 0);
    if (status === 401 || status === 403) denialListener?.(status, name, caller);
    throw failure;
  } finally {
    stopWatching?.();
  }
}

import { randomUUID } from 'node:crypto';
import { openAsBlob } from 'node:fs';
import path from 'node:path';
import {
  fillPath,
  HEADERS,
  type RouteDefinition,
  type RouteName,
  type RouteRequest,
  type RouteResponse,
  routes,
} from '@hiredeck/contract';

/** Calls a route of the contract by name, and throws if it is refused. `file` is the path of an upload. */
export type Api = <Name extends RouteName>(
  name: Name,
  request?: RouteRequest<Name>,
  file?: string,
) => Promise<RouteResponse<Name>>;

type Fields = Record<string, unknown>;

export function apiOf(serverUrl: string, token?: string): Api {
  return async (name, request, file) => {
    const route: RouteDefinition = routes[name];
    const { params, query = {}, body } = (request ?? {}) as Partial<Record<string, Fields>>;
    const url = new URL(fillPath(route.path, params), serverUrl);
    for (const [key, value] of Object.entries(query)) {
      for (const item of [value ?? []].flat()) url.searchParams.append(key, String(item));
    }

    const headers = new Headers();
    if (token) headers.set('authorization', `Bearer ${token}`);
    if (route.write) headers.set(HEADERS.idempotencyKey, randomUUID());
    if (body && !file) headers.set('content-type', 'application/json');
    const payload = file ? await formOf(body, route.upload?.field ?? 'file', file) : JSON.stringify(body);

    const response = await fetch(url, { method: route.method, headers, body: payload });
    if (!response.ok) throw new Error(`${name} answered ${response.status}: ${await response.text()}`);
    return (await response.json()) as RouteResponse<typeof name>;
  };
}

async function formOf(fields: Fields = {}, fileField: string, file: string): Promise<FormData> {
  const form = new FormData();
  for (const [key, value] of Object.entries(fields)) {
    if (value !== undefined) form.set(key, typeof value === 'string' ? value : JSON.stringify(value));
  }
  form.set(fileField, await openAsBlob(file), path.basename(file));
  return form;
}

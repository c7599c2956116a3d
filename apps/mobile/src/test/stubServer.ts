import { routes, type RouteName } from '@hiredeck/contract';
import { timeoutManager } from '@tanstack/react-query';
import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { http } from '@/api/call';

// The cache's day-long timers would otherwise keep jest running.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearInterval: (timer) => clearInterval(timer),
});

export interface SeenCall {
  name: RouteName;
  url: string;
  headers: Record<string, unknown>;
  body: ReturnType<typeof JSON.parse>;
}

/** Thrown by a handler to answer with an error, or with status 0 not to answer at all. */
export class Refusal {
  constructor(
    readonly status: number,
    readonly body: object = {},
  ) {}
}

function routeOf({ method, url = '' }: InternalAxiosRequestConfig): RouteName {
  const matching = Object.entries(routes).filter(
    ([, route]) =>
      route.method === method?.toUpperCase() &&
      new RegExp(`^${route.path.replace(/:\w+/g, '[^/]+')}$`).test(url),
  );
  return (matching.find(([, route]) => route.path === url) ?? matching[0])![0] as RouteName;
}

/** Answers the app's calls by route name, in place of the network. Returns the growing list of calls. */
export function stubServer(handlers: Partial<Record<RouteName, (call: SeenCall) => unknown>>): SeenCall[] {
  const calls: SeenCall[] = [];
  http.defaults.adapter = async (config) => {
    const body = typeof config.data === 'string' ? JSON.parse(config.data) : config.data;
    const seen = { name: routeOf(config), url: http.getUri(config), headers: { ...config.headers }, body };
    calls.push(seen);
    const response = { config, headers: {}, status: 200, statusText: '' };
    try {
      const handler = handlers[seen.name];
      if (!handler) throw new Refusal(404);
      return { ...response, data: await handler(seen) };
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      const data = { code: 'refused', message: `Refused with ${error.status}.`, ...error.body };
      throw new AxiosError(
        '',
        undefined,
        config,
        null,
        error.status ? { ...response, status: error.status, data } : undefined,
      );
    }
  };
  return calls;
}

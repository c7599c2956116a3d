export const OUTSIDE_TIMEOUT_MS = 10_000;

/** An outside service's answer, read to its end. */
export interface Reply {
  ok: boolean;
  status: number;
  /** Null unless the answer was JSON. */
  body: unknown;
  retryAfterSeconds: number | null;
}

interface Answer {
  ok: boolean;
  status: number;
  headers: { get(name: string): string | null };
  json(): Promise<unknown>;
}

export async function readReply(response: Answer): Promise<Reply> {
  return {
    ok: response.ok,
    status: response.status,
    body: await response.json().catch(() => null),
    retryAfterSeconds: Math.ceil(Number(response.headers.get('retry-after'))) || null,
  };
}

export function isWorthRetrying({ status }: Reply): boolean {
  return status === 408 || status === 429 || status >= 500;
}

export function isGone({ status }: Reply): boolean {
  return status === 404 || status === 410;
}

import { createHash } from 'node:crypto';
import type { AwsClient } from 'aws4fetch';

export interface S3Settings {
  endpoint: string;
  bucket: string;
  region: string;
  accessKeyId: string;
  secretAccessKey: string;
}

interface S3Request {
  query?: Record<string, string>;
  headers?: Record<string, string>;
  body?: Buffer;
}

/** An empty key addresses the bucket itself. */
export type S3Sender = (method: string, key: string, request?: S3Request) => Promise<Response>;

const ANSWER_WITHIN_MS = 60_000;

export function createS3Sender({ endpoint, bucket, ...account }: S3Settings): S3Sender {
  let client: Promise<AwsClient> | undefined;

  return async (method, key, { query, headers, body } = {}) => {
    client ??= import('aws4fetch').then(
      ({ AwsClient }) => new AwsClient({ ...account, service: 's3', retries: 3 }),
    );
    const url = new URL([endpoint, bucket, key].filter(Boolean).join('/'));
    url.search = new URLSearchParams(query).toString();
    // With the hash signed, the store refuses a body that was damaged on the way.
    const hash = createHash('sha256')
      .update(body ?? '')
      .digest('hex');
    // Only the wait for an answer is capped: a video may stream for as long as someone watches.
    const waiting = new AbortController();
    const timer = setTimeout(() => waiting.abort(), ANSWER_WITHIN_MS);
    try {
      const init = {
        method,
        body: body && new Uint8Array(body),
        headers: { ...headers, 'x-amz-content-sha256': hash },
        signal: waiting.signal,
      };
      return await (await client).fetch(url, { ...init, redirect: 'manual' });
    } catch (cause) {
      throw new Error('The file store did not answer. Check that it is running at S3_ENDPOINT.', { cause });
    } finally {
      clearTimeout(timer);
    }
  };
}

/** Gives the answer's body. Joining a file's parts can fail inside a 200 answer, so the body is checked too. */
export async function expectSuccess(response: Response, harmlessCode?: string): Promise<string> {
  const body = await response.text();
  if (response.ok && !body.includes('<Error>')) return body;
  const [code] = await xmlValues(body, 'Code').catch(() => []);
  if (code && code === harmlessCode) return body;
  throw new Error(`The file store answered ${response.status} (${code ?? response.statusText}).`);
}

export async function xmlValues(xml: string, element: string): Promise<string[]> {
  const { SaxesParser } = await import('saxes');
  const parser = new SaxesParser();
  const values: string[] = [];
  let inside = false;
  parser.on('opentag', (tag) => void (inside = tag.name === element));
  parser.on('closetag', () => void (inside = false));
  parser.on('text', (text) => void (inside && values.push(text)));
  parser.write(xml).close();
  return values;
}

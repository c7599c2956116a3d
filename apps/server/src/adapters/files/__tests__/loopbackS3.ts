import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import type { S3Settings } from '../s3Store';

/** The part of the S3 protocol that the store uses. It checks the key id and the body's hash, not the signature. */
export async function startLoopbackS3() {
  const objects = new Map<string, Buffer>();
  const uploads = new Map<string, Buffer[]>();

  const server = createServer(async (request, response) => {
    const { pathname, searchParams: query } = new URL(request.url!, 'http://127.0.0.1');
    const [, bucket, ...path] = pathname.split('/');
    const key = path.join('/');
    const body = await buffer(request);
    const hash = createHash('sha256').update(body).digest('hex');
    const answer = (status: number, content: string | Buffer = '') =>
      response.writeHead(status, { etag: `"${hash}"` }).end(content);
    const refuse = (status: number, code: string) => answer(status, `<Error><Code>${code}</Code></Error>`);

    if (!request.headers.authorization?.includes('Credential=hiredeck/'))
      return refuse(403, 'InvalidAccessKeyId');
    if (request.headers['x-amz-content-sha256'] !== hash) return refuse(400, 'XAmzContentSHA256Mismatch');
    if (bucket !== 'cvs') return refuse(404, 'NoSuchBucket');
    if (query.has('uploads')) {
      uploads.set(key, []);
      return answer(200, `<Result><UploadId>${key}</UploadId></Result>`);
    }
    if (query.has('uploadId')) {
      const parts = uploads.get(query.get('uploadId')!)!;
      if (request.method === 'PUT') parts[Number(query.get('partNumber')) - 1] = body;
      else uploads.delete(key);
      if (request.method === 'POST') objects.set(key, Buffer.concat(parts));
      return answer(200);
    }
    if (!key) {
      const rest = [...objects.keys()]
        .sort()
        .filter((name) => name > (query.get('continuation-token') ?? ''));
      const page = rest.slice(0, 2).map((name) => `<Contents><Key>${name}</Key></Contents>`);
      const more = rest.length > 2 ? `<NextContinuationToken>${rest[1]}</NextContinuationToken>` : '';
      return answer(200, `<ListBucketResult>${page.join('')}${more}</ListBucketResult>`);
    }
    if (request.method === 'PUT') objects.set(key, body);
    if (request.method === 'DELETE') objects.delete(key);
    if (request.method !== 'GET') return answer(200);
    const stored = objects.get(key);
    if (!stored) return refuse(404, 'NoSuchKey');
    const range = request.headers.range?.match(/\d+/g)?.map(Number);
    return range ? answer(206, stored.subarray(range[0], range[1] + 1)) : answer(200, stored);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const settings: S3Settings = {
    endpoint: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    bucket: 'cvs',
    region: 'us-east-1',
    accessKeyId: 'hiredeck',
    secretAccessKey: 'secret',
  };
  return { settings, uploads, close: () => void server.close().closeAllConnections() };
}

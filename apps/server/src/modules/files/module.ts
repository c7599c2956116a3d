import { id, type fileRoutes } from '@hiredeck/contract';
import contentDisposition from 'content-disposition';
import type { FastifyReply } from 'fastify';
import parseRange from 'range-parser';
import { z } from 'zod';
import { files, type FileRow } from '../../db/schema/files';
import { findVisible } from '../../db/scope';
import { scopeOfMember } from '../../platform/authenticate';
import { MINUTE, shifted } from '../../platform/clock';
import type { ServerModule } from '../../platform/module';
import { forbidden, notFound } from '../../platform/refusal';
import type { Runtime } from '../../platform/runtime';
import { isSameSecret, sign } from '../../platform/signing';
import { fileKey, removeUnattachedFiles } from './storeFile';

const LINK_LASTS = 15 * MINUTE;
/** Anything else is downloaded, so that an upload never runs as a page of ours. */
const SHOWN_IN_BROWSER = ['application/pdf', 'image/jpeg', 'image/png'];

const signedLink = z.object({ file: id, member: id, expires: z.string(), signature: z.string() });

/** A link is good only until it expires, and only while its member may still see the file. */
async function fileBehind(runtime: Runtime, query: unknown): Promise<FileRow> {
  const link = signedLink.safeParse(query).data;
  const isGenuine =
    link && isSameSecret(link.signature, sign(runtime.secret, 'file', link.file, link.member, link.expires));
  if (!isGenuine || link.expires <= runtime.clock()) {
    throw forbidden('This link has expired. Open the file from the app again.', 'link_expired');
  }
  const scope = await scopeOfMember(runtime.db, link.member);
  if (!scope) throw notFound('file');
  return findVisible({ ...scope, db: runtime.db }, files, link.file, 'file');
}

async function sendFile(
  runtime: Runtime,
  file: FileRow,
  rangeHeader: string,
  reply: FastifyReply,
): Promise<FastifyReply> {
  const ranges = parseRange(file.size, rangeHeader, { combine: true });
  if (ranges === -1) return reply.code(416).header('content-range', `bytes */${file.size}`).send();
  const range = ranges === -2 ? undefined : ranges[0];
  const stream = await runtime.adapters.files.read(fileKey(file), range);
  if (!stream) throw notFound('file');
  if (range) reply.code(206).header('content-range', `bytes ${range.start}-${range.end}/${file.size}`);
  const isShown = SHOWN_IN_BROWSER.includes(file.content_type);
  return reply
    .headers({
      'content-type': isShown ? file.content_type : 'application/octet-stream',
      'content-disposition': contentDisposition(file.name, { type: isShown ? 'inline' : 'attachment' }),
      'content-length': range ? range.end - range.start + 1 : file.size,
      'accept-ranges': 'bytes',
      'cache-control': 'private, no-store',
    })
    .send(stream);
}

export const filesModule: ServerModule<typeof fileRoutes> = {
  handlers: {
    async getFileLink(ctx, { params }) {
      const file = await findVisible(ctx, files, params.id, 'file');
      if (!file.candidate_id) throw notFound('file');
      const expires = shifted(ctx.now, LINK_LASTS);
      const signature = sign(ctx.runtime.secret, 'file', file.id, ctx.member.id, expires);
      const query = new URLSearchParams({ file: file.id, member: ctx.member.id, expires, signature });
      return { url: `/download?${query.toString()}`, expires_at: expires };
    },
  },
  sweeps: [removeUnattachedFiles],
  pages(app, runtime) {
    app.get('/download', async ({ query, headers }, reply) =>
      sendFile(runtime, await fileBehind(runtime, query), headers.range ?? '', reply),
    );
  },
};

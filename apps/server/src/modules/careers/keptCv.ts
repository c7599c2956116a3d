import { eq, gt } from 'drizzle-orm';
import { files, type FileRow } from '../../db/schema/files';
import { within } from '../../db/scope';
import { DAY, shifted } from '../../platform/clock';
import type { Reading } from '../../platform/context';
import { isSameSecret, sign } from '../../platform/signing';

/** Stands for an uploaded CV in a form that is shown again, since a page can't refill a file field. */
export function keptCvToken(ctx: Reading, jobId: string, fileId: string): string {
  return `${fileId}.${sign(ctx.runtime.secret, 'kept cv', jobId, fileId)}`;
}

export async function findKeptCv(ctx: Reading, jobId: string, token: string): Promise<FileRow | undefined> {
  const [fileId = ''] = token.split('.');
  if (!isSameSecret(token, keptCvToken(ctx, jobId, fileId))) return undefined;
  const [file] = await ctx.db
    .select()
    .from(files)
    .where(within(ctx, files, eq(files.id, fileId), gt(files.created_at, shifted(ctx.now, -DAY))));
  return file;
}

import { and, eq, isNull, lt } from 'drizzle-orm';
import { fileTypeFromBuffer } from 'file-type';
import { newId } from '../../db/columns';
import { only } from '../../db/database';
import { files, type FileRow } from '../../db/schema/files';
import { within } from '../../db/scope';
import type { Sweep } from '../../platform/background';
import { DAY, shifted } from '../../platform/clock';
import type { Reading, Writing } from '../../platform/context';
import type { Upload } from '../../platform/module';
import { invalid } from '../../platform/refusal';

export function fileKey(file: Pick<FileRow, 'workspace_id' | 'id'>): string {
  return `${file.workspace_id}/${file.id}`;
}

/** Makes an upload durable. Call it outside a transaction, then `attachFile` inside one. */
export async function storeFile(ctx: Reading, { name, bytes }: Upload): Promise<FileRow> {
  // The type comes from the bytes, never from what the sender claims.
  const detected = await fileTypeFromBuffer(bytes).catch(() => undefined);
  const values = {
    id: newId(),
    workspace_id: ctx.workspace.id,
    name: name.replace(/\p{Cc}/gu, '').slice(-150) || 'file',
    content_type: detected?.mime ?? 'application/octet-stream',
    size: bytes.length,
    created_at: ctx.now,
  };
  const file = only(await ctx.db.insert(files).values(values).returning());
  await ctx.runtime.adapters.files.put(fileKey(file), bytes);
  return file;
}

export async function attachFile(
  ctx: Writing,
  fileId: string,
  candidate: { id: string; job_id: string },
): Promise<void> {
  const attached = await ctx.db
    .update(files)
    .set({ candidate_id: candidate.id, job_id: candidate.job_id })
    .where(within(ctx, files, eq(files.id, fileId)));
  if (attached.rowCount === 0) throw invalid('cv', 'Attach the CV again.');
}

export const removeUnattachedFiles: Sweep = {
  name: 'unattached files',
  everySeconds: 3600,
  async run({ db, clock, adapters }) {
    const abandoned = and(isNull(files.candidate_id), lt(files.created_at, shifted(clock(), -DAY)));
    for (const file of await db.delete(files).where(abandoned).returning())
      await adapters.files.remove(fileKey(file));
  },
};

import { buffer } from 'node:stream/consumers';
import { eq, getTableColumns, lt, ne } from 'drizzle-orm';
import { candidates } from '../../db/schema/candidates';
import { fitDigests } from '../../db/schema/fit';
import { jobs } from '../../db/schema/jobs';
import { findVisible, within } from '../../db/scope';
import { enqueue, type BackgroundJob } from '../../platform/background';
import { writeAsServer, type Writing } from '../../platform/context';
import { announce } from '../../platform/live';
import type { Runtime } from '../../platform/runtime';
import { saveCvReading, saveFit } from '../candidates/saveFit';
import { fileKey } from '../files/storeFile';
import { scorerFor } from './results';
import { scoreCandidate } from './scoreCandidate';

interface Target {
  workspace_id: string;
  id: string;
}
type CvTarget = Target & { file_id: string };

const RESCORING_CHUNK = 500;
const FILE_MISSING = "The CV's file is missing from the server. Attach it again.";

async function scoreOrRead(ctx: Writing, { workspace_id, id }: Target): Promise<void> {
  const unread = await scoreCandidate(ctx, id);
  if (unread?.file_id) await enqueue(ctx, readCvs, [{ workspace_id, id, file_id: unread.file_id }]);
}

export const scoreCandidates: BackgroundJob<Target> = {
  name: 'score-candidates',
  batchSize: 50,
  async run(runtime, targets) {
    for (const target of targets)
      await writeAsServer(runtime, target.workspace_id, 'system', (ctx) => scoreOrRead(ctx, target));
  },
};

async function readCv(runtime: Runtime, target: CvTarget, ocr: boolean): Promise<void> {
  const { files, cvReader } = runtime.adapters;
  const stream = await files.read(fileKey({ workspace_id: target.workspace_id, id: target.file_id }));
  const reading = stream && (await cvReader.read(await buffer(stream), { ocr }));
  await writeAsServer(runtime, target.workspace_id, 'system', async (ctx) => {
    if (reading?.outcome === 'needs_ocr') return enqueue(ctx, readScans, [target]);
    const outcome =
      reading?.outcome === 'read'
        ? { text: reading.text, problem: null }
        : { text: null, problem: reading?.reason ?? FILE_MISSING };
    await saveCvReading(ctx, target.id, target.file_id, outcome);
    return enqueue(ctx, scoreCandidates, [{ workspace_id: target.workspace_id, id: target.id }]);
  });
}

export const readCvs: BackgroundJob<CvTarget> = {
  name: 'read-cvs',
  batchSize: 2,
  timeoutSeconds: 180,
  async run(runtime, targets) {
    await Promise.all(targets.map((target) => readCv(runtime, target, false)));
  },
};

/** Scans take seconds a page, so they have a queue of their own. */
export const readScans: BackgroundJob<CvTarget> = {
  name: 'read-scans',
  batchSize: 1,
  timeoutSeconds: 600,
  async run(runtime, targets) {
    for (const target of targets) await readCv(runtime, target, true);
  },
};

/** Rescores one chunk and queues the next, so that no transaction is long. */
async function rescoreChunk(ctx: Writing, target: Target): Promise<void> {
  const job = await findVisible(ctx, jobs, target.id, 'job', { lock: true });
  const stale = await ctx.db
    .select(getTableColumns(fitDigests))
    .from(fitDigests)
    .innerJoin(candidates, eq(candidates.id, fitDigests.candidate_id))
    .where(
      within(
        ctx,
        candidates,
        eq(candidates.job_id, job.id),
        lt(candidates.fit_version, job.requirements_version),
        // Their digest is of earlier material, and their own scoring is already queued.
        ne(candidates.fit_state, 'pending'),
      ),
    )
    .limit(RESCORING_CHUNK);
  await saveFit(ctx, stale.map(scorerFor(job)));
  announce(
    ctx,
    'candidate',
    stale.map(({ candidate_id }) => ({ id: candidate_id, job_id: job.id })),
  );
  if (stale.length === RESCORING_CHUNK) await enqueue(ctx, rescoreJobs, [target]);
}

export const rescoreJobs: BackgroundJob<Target> = {
  name: 'rescore-jobs',
  batchSize: 1,
  async run(runtime, targets) {
    for (const target of targets)
      await writeAsServer(runtime, target.workspace_id, 'system', (ctx) => rescoreChunk(ctx, target));
  },
};

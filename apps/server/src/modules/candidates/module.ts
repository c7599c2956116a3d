import type { candidateRoutes } from '@hiredeck/contract';
import { candidates } from '../../db/schema/candidates';
import { jobs } from '../../db/schema/jobs';
import { findVisible } from '../../db/scope';
import type { ServerModule } from '../../platform/module';
import { storeFile } from '../files/storeFile';
import { lockContacts } from './contact';
import { editContact } from './editContact';
import { saveAnswers, swapCv, takeOverRepeat } from './material';
import { move } from './move';
import { readCandidate } from './queries';
import { receiveApplication } from './receiveApplication';

const ADDED_BY_HAND = 'Added by hand';

export const candidatesModule: ServerModule<typeof candidateRoutes> = {
  handlers: {
    getCandidate: (ctx, { params }) => readCandidate(ctx, params.id),
    addCandidate: {
      async prepare(reading, { body, file }) {
        const cvFileId = file && (await storeFile(reading, file)).id;
        return async (ctx) => {
          const job = await findVisible(ctx, jobs, body.job_id, 'job');
          const source = body.source ?? ADDED_BY_HAND;
          return readCandidate(
            ctx,
            await receiveApplication(ctx, { ...body, job, source, cvFileId, origin: 'manual' }),
          );
        };
      },
    },
    async changeCandidate(ctx, { params, body: { stage_id, batch_id, ...changes } }) {
      const candidate = await findVisible(ctx, candidates, params.id, 'candidate', { lock: true });
      // Before the move, since an application takes this lock and then the stage counts.
      if (changes.email !== undefined || changes.phone !== undefined)
        await lockContacts(ctx, candidate.job_id);
      if (stage_id || changes.rejected_reason) {
        await move({ ...ctx, batchId: batch_id }, candidate, {
          ...changes,
          stage_id: stage_id ?? candidate.stage_id,
        });
      }
      await editContact(ctx, candidate, changes);
      return readCandidate(ctx, params.id);
    },
    replaceCv: {
      async prepare(reading, { params, body, file }) {
        const cvFileId = file && (await storeFile(reading, file)).id;
        return async (ctx) => {
          await swapCv(ctx, params.id, { ...body, cvFileId });
          return readCandidate(ctx, params.id);
        };
      },
    },
    async recordAnswers(ctx, { params, body }) {
      await saveAnswers(ctx, params.id, body.answers);
      return readCandidate(ctx, params.id);
    },
    async adoptRepeat(ctx, { params, body }) {
      await takeOverRepeat(ctx, params.id, body.repeat_id);
      return readCandidate(ctx, params.id);
    },
  },
};

import { stat } from 'node:fs/promises';
import { LIMITS } from '@hiredeck/contract';
import { createFfmpegPreparer, hasFfmpeg } from './ffmpegPreparer';
import { playableOnlyPreparer } from './playableOnlyPreparer';
import { refused, type VideoPreparer } from './preparation';

export type { AcceptedFormats, PreparedVideo, VideoPreparer } from './preparation';

/** Converts with ffmpeg when it is on the PATH, and otherwise accepts only what an iPhone already plays. */
export async function createVideoPreparer(): Promise<VideoPreparer> {
  const preparer = (await hasFfmpeg()) ? createFfmpegPreparer() : playableOnlyPreparer;
  return {
    ...preparer,
    async prepare(uploadPath, maxSeconds) {
      if ((await stat(uploadPath)).size <= LIMITS.videoBytes) return preparer.prepare(uploadPath, maxSeconds);
      return refused(
        `This video is over the ${LIMITS.videoBytes / 1024 / 1024} MB limit. Send a smaller one.`,
      );
    },
  };
}

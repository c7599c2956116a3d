import { mkdtemp, readdir, readFile, rm, truncate, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { LIMITS } from '@hiredeck/contract';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';
import { createFfmpegPreparer, hasFfmpeg } from '../ffmpegPreparer';
import { refusedFormat, refusedLength } from '../preparation';
import { createVideoPreparer, type VideoPreparer } from '../videoPreparer';
import { sampleVideo } from './sampleVideo';

let folder: string;
let preparer: VideoPreparer;

async function prepare(bytes: Buffer, maxSeconds = 30) {
  await writeFile(join(folder, 'upload'), bytes);
  return preparer.prepare(join(folder, 'upload'), maxSeconds);
}

beforeEach(async () => {
  folder = await mkdtemp(join(tmpdir(), 'hiredeck-video-'));
});

afterEach(async () => {
  vi.unstubAllEnvs();
  await rm(folder, { recursive: true });
});

describe('without ffmpeg', () => {
  beforeEach(async () => {
    vi.stubEnv('PATH', folder);
    preparer = await createVideoPreparer();
  });

  it.each(['h264.mp4', 'h264-streamed.mp4'] as const)('accepts %s within the time limit', async (name) => {
    const ready = {
      outcome: 'ready',
      path: join(folder, 'upload'),
      contentType: 'video/mp4',
      durationSeconds: 3,
    };
    expect(await prepare(sampleVideo(name))).toEqual(ready);
    expect(await prepare(sampleVideo(name), 0)).toEqual(refusedLength(0));
  });

  it("names the accepted formats for what an iPhone can't play", async () => {
    const cutShort = sampleVideo().subarray(0, -100);
    for (const file of [
      sampleVideo('vp8-streamed.webm'),
      sampleVideo('mpeg4.mp4'),
      cutShort,
      Buffer.alloc(0),
    ]) {
      expect(await prepare(file)).toEqual({
        outcome: 'refused',
        reason: expect.stringContaining('MP4 or MOV'),
      });
    }
  });

  it('names the size limit', async () => {
    await prepare(sampleVideo());
    await truncate(join(folder, 'upload'), LIMITS.videoBytes + 1);
    expect(await preparer.prepare(join(folder, 'upload'), 30)).toMatchObject({
      reason: expect.stringContaining('200 MB'),
    });
  });

  it('refuses a damaged file or gives it a duration within the limit', async () => {
    const names = fc.constantFrom('h264.mp4', 'h264-streamed.mp4');
    const property = fc.asyncProperty(names, fc.nat(), fc.uint8Array(), async (name, place, noise) => {
      const damaged = sampleVideo(name);
      Buffer.from(noise).copy(damaged, place % damaged.length);
      const video = await prepare(damaged);
      expect(video.outcome === 'refused' || (video.durationSeconds >= 1 && video.durationSeconds <= 32)).toBe(
        true,
      );
    });
    await fc.assert(property, { seed: 1, numRuns: 200 });
  });
});

describe.runIf(await hasFfmpeg())('with ffmpeg', () => {
  beforeEach(() => {
    preparer = createFfmpegPreparer();
  });

  it.each(['h264.mp4', 'mpeg4.mp4', 'vp8-streamed.webm'] as const)(
    'makes %s H.264 with fast start',
    async (name) => {
      const video = await prepare(sampleVideo(name));
      expect(video).toMatchObject({ outcome: 'ready', contentType: 'video/mp4', durationSeconds: 3 });
      const stored = await readFile((video as { path: string }).path, 'latin1');
      expect(stored).toMatch(/moov[^]*avc1[^]*mp4a[^]*mdat/);
    },
  );

  it.each(['h264.mp4', 'vp8-streamed.webm'] as const)(
    'refuses a long %s and leaves nothing behind',
    async (name) => {
      expect(await prepare(sampleVideo(name), 0)).toEqual(refusedLength(0));
      expect(await readdir(folder)).toEqual(['upload']);
    },
  );

  it("doesn't follow a playlist to another file", async () => {
    await writeFile(join(folder, 'other.mp4'), sampleVideo());
    expect(await prepare(Buffer.from('ffconcat version 1.0\nfile other.mp4\n'))).toEqual(
      refusedFormat(preparer.accepted),
    );
  });

  it('stops a conversion at the time cap', async () => {
    preparer = createFfmpegPreparer(1);
    expect(await prepare(sampleVideo('mpeg4.mp4'))).toMatchObject({
      reason: expect.stringContaining('too long to convert'),
    });
  });
});

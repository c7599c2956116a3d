import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import { resolve } from 'node:path';
import { promisify } from 'node:util';
import { LIMITS } from '@hiredeck/contract';
import pLimit from 'p-limit';
import { z } from 'zod';
import { acceptIfPlayable } from './playableOnlyPreparer';
import {
  GRACE_SECONDS,
  refused,
  refusedFormat,
  refusedLength,
  type AcceptedFormats,
  type PreparedVideo,
  type VideoPreparer,
} from './preparation';

const ACCEPTED: AcceptedFormats = {
  mimeTypes: [
    'video/mp4',
    'video/quicktime',
    'video/webm',
    'video/x-matroska',
    'video/3gpp',
    'video/x-msvideo',
  ],
  description: 'MP4, MOV, WebM, MKV, 3GP or AVI format',
};

const words = (line: string): string[] => line.split(' ');

// No playlists and no network, so an upload can't make ffmpeg read anything but the upload.
const INPUT_RULES = words(
  '-v error -max_alloc 268435456 -protocol_whitelist file -format_whitelist mov,matroska,avi -max_pixels 35000000',
);
const FIT_IN_1280 =
  "scale='min(1280,iw)':'min(1280,ih)':force_original_aspect_ratio=decrease:force_divisible_by=2";
const ENCODE_PICTURE = words(
  `-c:v libx264 -preset veryfast -crf 25 -pix_fmt yuv420p -r 30 -vf ${FIT_IN_1280}`,
);
// Dropping the metadata drops the place where the video was recorded.
const OUTPUT_RULES = words(
  '-map 0:V:0 -map 0:a:0? -map_metadata -1 -map_chapters -1 -c:a aac -ac 2 -ar 48000 -threads 2 -movflags +faststart -f mp4',
);
const PROBE_MS = 30_000;

const probeReport = z.object({
  streams: z.array(z.object({ codec_name: z.string().optional(), pix_fmt: z.string().optional() })),
  format: z.object({ duration: z.string().optional() }),
});

async function run(program: string, args: string[], timeout: number): Promise<string> {
  const options = { timeout, killSignal: 'SIGKILL', windowsHide: true } as const;
  return (await promisify(execFile)(program, args, options)).stdout;
}

/** Some builds of ffmpeg come without an H.264 encoder. */
export async function hasFfmpeg(): Promise<boolean> {
  try {
    const [encoders] = await Promise.all([
      run('ffmpeg', ['-encoders'], PROBE_MS),
      run('ffprobe', ['-version'], PROBE_MS),
    ]);
    return encoders.includes('libx264');
  } catch {
    return false;
  }
}

export function createFfmpegPreparer(timeMs = 4 * 60_000): VideoPreparer {
  const inTurn = pLimit(2);

  async function prepare(uploadPath: string, maxSeconds: number): Promise<PreparedVideo> {
    const output = `${resolve(uploadPath)}.ready.mp4`;
    let prepared: PreparedVideo | undefined;
    try {
      prepared = await convert(resolve(uploadPath), output, maxSeconds, timeMs).catch(refusalFor);
      return prepared;
    } finally {
      if (prepared?.outcome !== 'ready') await rm(output, { force: true });
    }
  }

  return {
    converts: true,
    accepted: ACCEPTED,
    prepare: (path, maxSeconds) => inTurn(prepare, path, maxSeconds),
  };
}

async function convert(
  upload: string,
  output: string,
  maxSeconds: number,
  timeMs: number,
): Promise<PreparedVideo> {
  const input = [...INPUT_RULES, '-i', `file:${upload}`];
  const questions = words(
    '-select_streams V:0 -show_entries stream=codec_name,pix_fmt:format=duration -of json',
  );
  const { streams, format } = probeReport.parse(
    JSON.parse(await run('ffprobe', [...input, ...questions], PROBE_MS)),
  );
  const [picture] = streams;
  if (!picture) return refusedFormat(ACCEPTED);
  if (Number(format.duration) > maxSeconds + GRACE_SECONDS) return refusedLength(maxSeconds);

  const canCopy = picture.codec_name === 'h264' && picture.pix_fmt === 'yuv420p';
  // A browser's recording states no duration, so it is cut just past the limit and measured afterwards.
  const caps = ['-t', String(maxSeconds + GRACE_SECONDS + 1), '-fs', String(2 * LIMITS.videoBytes)];
  const encoding = canCopy ? ['-c:v', 'copy'] : ENCODE_PICTURE;
  await run(
    'ffmpeg',
    ['-nostdin', '-y', ...input, ...encoding, ...OUTPUT_RULES, ...caps, `file:${output}`],
    timeMs,
  );
  return acceptIfPlayable(output, maxSeconds, ACCEPTED);
}

/** A fault of the machine, such as a full disk, is raised and not blamed on the applicant's file. */
function refusalFor(error: NodeJS.ErrnoException & { killed?: boolean; stderr?: string }): PreparedVideo {
  if (error.syscall || error.stderr?.includes('No space left on device')) throw error;
  return error.killed
    ? refused('This video took too long to convert. Send a smaller one.')
    : refusedFormat(ACCEPTED);
}

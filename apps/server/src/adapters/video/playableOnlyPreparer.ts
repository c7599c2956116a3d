import { readMp4Facts } from './mp4Facts';
import {
  GRACE_SECONDS,
  refusedFormat,
  refusedLength,
  type AcceptedFormats,
  type PreparedVideo,
  type VideoPreparer,
} from './preparation';

const ACCEPTED: AcceptedFormats = {
  mimeTypes: ['video/mp4', 'video/quicktime'],
  description: 'MP4 or MOV format (H.264 or HEVC, with AAC sound), as a phone camera records it',
};

export const playableOnlyPreparer: VideoPreparer = {
  converts: false,
  accepted: ACCEPTED,
  prepare: (path, maxSeconds) => acceptIfPlayable(path, maxSeconds, ACCEPTED),
};

export async function acceptIfPlayable(
  path: string,
  maxSeconds: number,
  accepted: AcceptedFormats,
): Promise<PreparedVideo> {
  const facts = await readMp4Facts(path);
  if (!facts?.playsOnIphone || !(facts.seconds > 0)) return refusedFormat(accepted);
  if (facts.seconds > maxSeconds + GRACE_SECONDS) return refusedLength(maxSeconds);
  return {
    outcome: 'ready',
    path,
    contentType: facts.isQuickTime ? 'video/quicktime' : 'video/mp4',
    durationSeconds: Math.max(1, Math.round(facts.seconds)),
  };
}

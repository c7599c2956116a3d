export interface AcceptedFormats {
  /** For a file input's `accept`, and for choosing what a browser records. */
  mimeTypes: string[];
  /** Completes "Send a video in …". */
  description: string;
}

export type PreparedVideo =
  | { outcome: 'ready'; path: string; contentType: 'video/mp4' | 'video/quicktime'; durationSeconds: number }
  | { outcome: 'refused'; reason: string };

export interface VideoPreparer {
  converts: boolean;
  accepted: AcceptedFormats;
  /**
   * A ready video's `path` is the upload itself or a new file beside it; the caller removes both.
   * A refusal's reason is written for the applicant.
   */
  prepare(uploadPath: string, maxSeconds: number): Promise<PreparedVideo>;
}

/** A recorder that is stopped at the limit runs a little over it. */
export const GRACE_SECONDS = 2;

export function refused(reason: string): PreparedVideo {
  return { outcome: 'refused', reason };
}

export function refusedFormat({ description }: AcceptedFormats): PreparedVideo {
  return refused(`This file can't be played as a video. Send a video in ${description}.`);
}

export function refusedLength(maxSeconds: number): PreparedVideo {
  return refused(`This video is longer than the limit of ${maxSeconds} seconds. Send a shorter one.`);
}

import type { JobAdvert } from './advert';

/** Hiredeck serves these itself, so no outside channel may take their ids. */
export const BUILT_IN_CHANNEL_IDS = ['careers', 'feed'];

export interface Publication {
  /** The same for each retry and for the removal, and new when a removed job is published again. */
  key: string;
  job: JobAdvert;
}

export interface LivePosting {
  externalId: string;
  /** Where the posting can be seen, if it has a page. */
  url: string | null;
}

/** Both calls are safe to repeat, and throw a `ChannelFailure` when they fail. */
export interface Channel {
  id: string;
  name: string;
  kind: 'board' | 'social' | 'webhook';
  simulated: boolean;
  post(publication: Publication): Promise<LivePosting>;
  /** `externalId` is null when posting was never confirmed, though it may have gone through. */
  remove(publication: Publication, externalId: string | null): Promise<void>;
}

/** The message is written for the recruiter, and holds no address or secret. */
export class ChannelFailure extends Error {
  constructor(
    message: string,
    /** Whether it may pass with no change but time. */
    readonly temporary: boolean,
    readonly retryAfterSeconds: number | null = null,
  ) {
    super(message);
  }
}

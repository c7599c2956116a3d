/** What can change on the server. A change to one is announced as `<subject>.updated`. */
export const LIVE_SUBJECTS = [
  'automation',
  'candidate',
  'feedback',
  'interview',
  'invite',
  'job',
  'member',
  'message',
  'note',
  'notification',
  'posting',
  'stage',
  'tag',
  'task',
  'template',
  'view',
  'workspace',
] as const;
export type LiveSubject = (typeof LIVE_SUBJECTS)[number];

export type LiveEventName = `${LiveSubject}.updated` | 'notification.created';

/** Socket events carry ids only; the app refetches what it shows. Empty lists mean "too many to name". */
export interface LiveEventPayload {
  ids: string[];
  candidate_ids: string[];
}

export interface PushPayload {
  notification_id: string;
  title: string;
  body: string;
  /** The app route that the push opens. */
  path: string;
}

export type ServerSocketEvents = Record<LiveEventName, (payload: LiveEventPayload) => void> & {
  push: (payload: PushPayload) => void;
};

/** Sent as Socket.IO's `auth` on the handshake, since browsers can't set headers on a WebSocket. */
export interface SocketCredentials {
  token: string;
  workspace_id?: string;
}

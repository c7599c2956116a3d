import type { SendFailure, SettingsCheck } from '../delivery';

export interface MailFile {
  filename: string;
  contentType: string;
  content: Buffer;
}

export interface CalendarPart {
  method: 'REQUEST' | 'CANCEL';
  content: string;
}

/** Message-IDs are written without angle brackets, here and in incoming mail. */
export interface OutgoingMail {
  messageId: string;
  to: { address: string; name?: string };
  /** Shown beside the operator's sending address. */
  fromName: string;
  subject: string;
  text: string;
  /** From `newReplyToken`. Answers then go to an address that carries it. */
  replyToken?: string;
  /** The conversation's earlier Message-IDs, oldest first; the last is the one answered. */
  references?: string[];
  /** Left out for mail that a person wrote. `auto-replied` answers a message. */
  automatic?: 'auto-generated' | 'auto-replied';
  unsubscribeUrl?: string;
  attachments?: MailFile[];
  calendar?: CalendarPart;
}

export type MailOutcome = { outcome: 'accepted' } | SendFailure;

export interface Mailer {
  readonly simulated: boolean;
  /** The address that mail comes from. */
  readonly address: string;
  /** Never throws: every failure is an outcome. */
  send(mail: OutgoingMail): Promise<MailOutcome>;
  check(): Promise<SettingsCheck>;
  close(): Promise<void>;
}

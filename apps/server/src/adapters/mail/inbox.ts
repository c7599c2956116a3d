import type { ProblemListener, SettingsCheck } from '../delivery';
import type { MailFile } from './mailer';

export interface DeliveryReport {
  /** `relayed`: passed to a server that will report nothing more. It doesn't prove delivery. */
  status: 'failed' | 'delayed' | 'delivered' | 'relayed';
  originalMessageId: string | null;
  recipient: string | null;
  reason: string | null;
}

export interface IncomingMail {
  /** The same for every delivery of one mail. Store it under a unique index. */
  key: string;
  messageId: string | null;
  /** Lower case, like `recipients`. Anyone can forge it. */
  from: { address: string; name: string } | null;
  recipients: string[];
  replyTokens: string[];
  /** Oldest first; the last is the one answered. */
  references: string[];
  subject: string;
  /** The new words, without quoted mail or signature. */
  reply: string;
  fullText: string;
  attachments: MailFile[];
  /** Written by a machine: never answer it, and don't count it as a reply. */
  automatic: boolean;
  reports: DeliveryReport[];
  /** Over the size cap: only its start was read, and it has no attachments. */
  truncated: boolean;
}

export interface InboxHandlers {
  /**
   * Stores the mail and says whether it matched anyone; throwing has it offered again later.
   * A crash or a second process can offer one mail twice, so storing must be unique on `key`.
   */
  onMail(mail: IncomingMail): Promise<boolean>;
  onProblem: ProblemListener;
}

export interface Inbox {
  start(handlers: InboxHandlers): void;
  check(): Promise<SettingsCheck>;
  close(): Promise<void>;
}

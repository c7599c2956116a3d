import type { ProblemListener, SendFailure, SettingsCheck } from '../delivery';
import type { SmsKeyword } from './keywords';

export interface OutgoingSms {
  /** E.164, with its plus. */
  to: string;
  text: string;
}

/** The text is delivered once each of `partIds` has a `delivered` receipt. */
export type SmsOutcome = { outcome: 'accepted'; partIds: string[] } | SendFailure;

export interface SmsReceipt {
  partId: string;
  status: 'delivered' | 'failed';
  reason: string | null;
}

export interface IncomingSms {
  from: string;
  /** Parts that never came are shown as "[…]". */
  text: string;
  keyword: SmsKeyword | null;
}

/** When a handler throws, the provider is asked to deliver again. */
export interface SmsHandlers {
  onText(sms: IncomingSms): Promise<void>;
  /** A receipt can repeat, and can come before `send` has returned its part's id. */
  onReceipt(receipt: SmsReceipt): Promise<void>;
  onProblem: ProblemListener;
}

export interface SmsGateway {
  readonly simulated: boolean;
  /** Call before the first send. */
  start(handlers: SmsHandlers): void;
  /** Never throws: every failure is an outcome. */
  send(sms: OutgoingSms): Promise<SmsOutcome>;
  check(): Promise<SettingsCheck>;
  close(): Promise<void>;
}

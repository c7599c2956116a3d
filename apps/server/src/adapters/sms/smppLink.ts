import { isIP } from 'node:net';
import smpp, { type Pdu, type Session } from 'smpp';
import { describeConnectionError, type SendFailure } from '../delivery';
import type { SmppSettings } from './settings';
import { bindFailure } from './smppStatus';

const SMPP_3_4 = 0x34;
const TRY_AGAIN_LATER = 0x64;
const UNKNOWN_COMMAND = 0x03;

export interface LinkTiming {
  answerMs: number;
  enquireMs: number;
}

/** `unsent`: nothing was written. `lost`: it was written, and no answer came. */
export type Answer = Pdu | 'unsent' | 'lost';

/** One connection to the provider, from bind to close. */
export class SmppLink {
  readonly closed: Promise<void>;
  private readonly session: Session;
  private readonly awaited = new Set<(answer: Answer) => void>();
  private error: unknown = new Error('Closed');

  constructor(
    private readonly settings: SmppSettings,
    private readonly timing: LinkTiming,
    private readonly onDeliver: (pdu: Pdu) => Promise<void>,
  ) {
    const { host, port, security } = settings;
    this.session = smpp.connect({
      host,
      port,
      tls: security === 'tls',
      servername: isIP(host) ? undefined : host,
    });
    this.session.socket.setNoDelay(true);
    this.session.on('error', (error) => this.drop(error));
    this.session.on('pdu', (pdu: Pdu) => this.answer(pdu));
    this.closed = new Promise((resolve) => {
      this.session.on('close', () => {
        for (const settle of this.awaited) settle('lost');
        resolve();
      });
    });
  }

  /** Null once bound. */
  async bind(): Promise<SendFailure | null> {
    const answer = await this.request('bind_transceiver', {
      system_id: this.settings.systemId,
      password: this.settings.password,
      system_type: this.settings.systemType,
      interface_version: SMPP_3_4,
    });
    if (typeof answer === 'string') {
      return { outcome: 'temporary', reason: describeConnectionError(this.error, this.settings) };
    }
    if (answer.command_status !== 0) {
      this.session.destroy();
      return bindFailure(answer.command_status);
    }
    const heartbeat = setInterval(() => void this.request('enquire_link'), this.timing.enquireMs);
    void this.closed.then(() => clearInterval(heartbeat));
    return null;
  }

  /** A request that goes unanswered ends the link. */
  request(command: string, fields: object = {}): Promise<Answer> {
    return new Promise((resolve) => {
      const timer = setTimeout(() => this.drop(new Error('Timed out')), this.timing.answerMs);
      const settle = (answer: Answer): void => {
        clearTimeout(timer);
        this.awaited.delete(settle);
        resolve(answer);
      };
      this.awaited.add(settle);
      if (!this.session.send(new smpp.PDU(command, fields), settle)) settle('unsent');
    });
  }

  async close(): Promise<void> {
    if (!this.session.socket.connecting) await this.request('unbind');
    this.session.destroy();
    await this.closed;
  }

  private drop(error: unknown): void {
    this.error = error;
    this.session.destroy();
  }

  private answer(pdu: Pdu): void {
    // These two have no response in the protocol.
    if (pdu.isResponse() || ['alert_notification', 'outbind'].includes(pdu.command)) return;
    const respond = (status: number): boolean => this.session.send(pdu.response({ command_status: status }));
    if (pdu.command === 'deliver_sm' || pdu.command === 'data_sm') {
      this.onDeliver(pdu).then(
        () => respond(0),
        () => respond(TRY_AGAIN_LATER),
      );
    } else if (pdu.command === 'unbind') {
      respond(0);
      this.session.socket.end();
    } else {
      respond(pdu.command === 'enquire_link' ? 0 : UNKNOWN_COMMAND);
    }
  }
}
